import { useState } from 'react';
import type { Zone } from '../../../../domain/schemas/zones';
import type { Point } from '../../../../domain/schemas/common';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { useStrings } from '../../../components/language/useStrings';
import { Stack } from '../../../components/layout/containers';
import { PinMap } from '../../../components/map/PinMap';
import type { Column } from '../../../components/table/Table';
import { useHydrants } from '../../../store/queries/admin/hydrants';
import { useCoverage, useZones } from '../../../store/queries/admin/zones';
import { useMoney } from '../../../store/queries/city';
import { admin } from '../../../utils/strings/admin';
import { zonesText } from '../../../utils/strings/zones';
import { useOpen } from '../../navigation/panels';
import { errorText } from '../../shared/page/errorText';
import { WriteButton } from '../../shared/page/WriteButton';
import { useSize } from '../../shared/requests/useSize';
import { TablePage } from '../../staff/lists/TablePage';
import { useCityLayers } from '../shared/useCityLayers';

const text = zonesText;

/** Every zone, and what a resident at a tapped pin would be offered. */
function CoverageMap() {
  const strings = useStrings();
  const money = useMoney();
  const sizeOf = useSize();
  const [pin, setPin] = useState<Point>();
  const { data, error } = useCoverage(pin);
  const [trip] = data?.prices ?? [];
  const lines = data && [
    `${text.inZones(data.zones)}. ${trip ? `${text.servedFrom(data.hydrant ?? '', trip.distanceKm, trip.estimate)}.` : data.notServed}`,
    ...(trip
      ? [
          data.prices
            .map((price) => `${sizeOf(price.tankerSize)}: ${price.isTooFar ? text.tooFar : money(price.totalCharge)}`)
            .join(' · '),
        ]
      : []),
  ];
  return (
    <Stack gap={8} style={{ paddingBottom: 12 }}>
      <PinMap {...useCityLayers()} isTall pin={pin} editing={{ onPinChange: setPin }} />
      <Notice
        tone={error ? 'bad' : !data ? 'info' : trip ? 'good' : 'waiting'}
        message={error ? errorText(strings, error) : (lines?.join('\n') ?? text.tryPin)}
      />
    </Stack>
  );
}

export function ZonesScreen() {
  const open = useOpen();
  const list = useZones();
  const hydrants = useHydrants().data ?? [];
  const servedBy = ({ id }: Zone): string =>
    hydrants.flatMap(({ name, zoneIds }) => (zoneIds.includes(id) ? name : [])).join(', ');
  const columns: Column<Zone>[] = [
    { title: admin.name, width: 200, cell: ({ name }) => name },
    { title: text.servedBy, width: 300, cell: (zone) => servedBy(zone) || text.unused },
  ];
  return (
    <TablePage
      list={list}
      items={list.data}
      columns={columns}
      onOpen={({ id }) => open('Zone', { id })}
      tools={
        <>
          <WriteButton icon="add" label={text.draw} onPress={() => open('Zone')} />
          <WriteButton kind="secondary" label={text.import} onPress={() => open('ZoneImport')} />
        </>
      }
      header={<CoverageMap />}
      empty={<EmptyState picture={null} title={text.none} body={text.noneBody} />}
    />
  );
}
