import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import type { Tanker } from '../../../../domain/schemas/fleet';
import { FilterTabs } from '../../../components/controls/FilterTabs';
import { Chip } from '../../../components/feedback/Chip';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Wrap } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';
import { pickFile } from '../../../store/device/files';
import { useFleet } from '../../../store/queries/fleet';
import { useIsReadOnly } from '../../../store/queries/role';
import { imports } from '../../../utils/strings/imports';
import { staffText } from '../../../utils/strings/staff';
import { ListPage } from '../../shared/page/ListPage';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { useSize } from '../../shared/requests/useSize';
import { RowToForm } from '../lists/RowToForm';

type Listed = Pick<Tanker, 'id' | 'active' | 'outOn' | 'assignedTo'> & { title: string; detail: string };

export function FleetScreen() {
  const sizeOf = useSize();
  const text = staffText.fleet;
  const kinds = [
    { label: text.tankers, value: 'Tanker', add: text.addTanker, none: text.noTankers, icon: 'truck' },
    { label: text.drivers, value: 'Driver', add: text.addDriver, none: text.noDrivers, icon: 'user' },
  ] as const;
  const navigation = useNavigation();
  const [screen, setScreen] = useState<'Tanker' | 'Driver'>('Tanker');
  const kind = kinds.find(({ value }) => value === screen) ?? kinds[0];
  const hydrantId = (useRoute().params as { hydrantId?: string } | undefined)?.hydrantId;
  const fleet = useFleet(hydrantId);
  const isReadOnly = useIsReadOnly();
  const members: Listed[] | undefined =
    screen === 'Tanker'
      ? fleet.data?.tankers.map(({ plateNo, size, driverId, owner, ...member }) => ({
          ...member,
          title: plateNo,
          detail: [
            sizeOf(size),
            fleet.data.drivers.find(({ id }) => id === driverId)?.name,
            owner && text.ownedBy(owner),
          ]
            .filter(Boolean)
            .join(' · '),
        }))
      : fleet.data?.drivers.map(({ name, phone, ...member }) => ({ ...member, title: name, detail: phone }));

  return (
    <ListPage
      top={<FilterTabs options={kinds} value={screen} onChange={setScreen} />}
      name={screen}
      list={{ ...fleet, data: members?.sort((a, b) => Number(b.active) - Number(a.active)) }}
      row={({ id, active, outOn, assignedTo = [], title, detail }) => (
        <RowToForm onPress={() => navigation.navigate(screen, { id, hydrantId })}>
          <Wrap spread>
            <Text variant="strong">{title}</Text>
            {outOn && <Chip label={staffText.desk.outOn(outOn)} tone="info" />}
            {assignedTo.length > 0 && <Chip label={staffText.desk.assignedTo(assignedTo)} tone="waiting" />}
            {!active && <Chip label={text.inactive} tone="neutral" />}
          </Wrap>
          <Text color="muted">{detail}</Text>
        </RowToForm>
      )}
      empty={<EmptyState picture={kind.icon} title={kind.none} body={text.noneBody} />}
      footer={
        !isReadOnly && (
          <Wrap>
            {pickFile && (
              <OnlineButton
                kind="secondary"
                label={imports.fleet.action}
                onPress={() => navigation.navigate('FleetImport', { hydrantId })}
              />
            )}
            <OnlineButton grow icon="add" label={kind.add} onPress={() => navigation.navigate(screen, { hydrantId })} />
          </Wrap>
        )
      }
    />
  );
}
