import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Driver, Tanker } from '../../../../domain/schemas/fleet';
import type { CrewInput } from '../../../../domain/schemas/request';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { useStrings } from '../../../components/language/useStrings';
import { Card } from '../../../components/layout/containers';
import { useFleet } from '../../../store/queries/fleet';
import type { KnownRequest } from '../../../utils/format/timeline';
import { crewTrouble, otherAssignments } from '../../../utils/records/crews';
import { staffText } from '../../../utils/strings/staff';
import { LoadingOrError } from '../../shared/page/LoadingOrError';
import { useSize } from '../../shared/requests/useSize';
import { CrewChoice } from '../forms/CrewChoice';

interface Props {
  request: KnownRequest;
  crew: CrewInput;
  /** The crew differs from the one that the request has. */
  isUnsaved: boolean;
  onChange(crew: CrewInput): void;
  children: ReactNode;
}

/** Offers the active drivers, and the active tankers of the booked size, with those that are free first. */
export function CrewPicker({ request, crew, isUnsaved, onChange, children }: Props) {
  const { hydrantId, tankerSize: size } = request;
  const strings = useStrings();
  const sizeOf = useSize();
  const text = staffText.desk;
  const navigation = useNavigation();
  const fleet = useFleet(hydrantId);
  if (!fleet.data) return <LoadingOrError on={fleet} />;

  function duty(member: Tanker | Driver): string | undefined {
    if (member.outOn && member.outOn !== request.requestNo) return text.outOn(member.outOn);
    const others = otherAssignments(member, request.requestNo);
    return others.length > 0 ? text.assignedTo(others) : undefined;
  }
  const { lent, deactivated, isWrongSize } = crewTrouble(fleet.data, request);
  const offered = <Member extends Tanker | Driver>(members: Member[]): Member[] =>
    members.filter(({ active }) => active).sort((a, b) => Number(Boolean(duty(a))) - Number(Boolean(duty(b))));
  const tankers = offered(fleet.data.tankers).filter((tanker) => tanker.size === size);
  const drivers = offered(fleet.data.drivers);
  const usualDriver = (tankerId?: string) =>
    drivers.find(({ id }) => id === tankers.find((tanker) => tanker.id === tankerId)?.driverId)?.id;
  function chooseTanker(tankerId: string): void {
    // A driver whom the clerk chose apart from the tanker stays.
    const follows = !drivers.some(({ id }) => id === crew.driverId) || crew.driverId === usualDriver(crew.tankerId);
    onChange({ tankerId, driverId: (follows && usualDriver(tankerId)) || crew.driverId });
  }
  const hasNamesake = (name: string): boolean => drivers.filter((driver) => driver.name === name).length > 1;

  return (
    <Card>
      {!isUnsaved && lent.length > 0 && <Notice message={text.crewLent(lent)} />}
      {!isUnsaved && deactivated.length > 0 && <Notice message={text.crewGone(deactivated)} />}
      {!isUnsaved && isWrongSize && <Notice message={text.sizeChanged(request.plateNo)} />}
      <CrewChoice
        label={text.tankerOf(sizeOf(size))}
        filterLabel={text.findTanker}
        options={tankers.map((tanker) => ({ value: tanker.id, label: tanker.plateNo, detail: duty(tanker) }))}
        value={crew.tankerId}
        onChange={chooseTanker}
        hasShortcuts
        none={text.noTankers}
        add={
          <Button
            kind="secondary"
            icon="add"
            label={staffText.fleet.addTanker}
            onPress={() => navigation.navigate('Tanker', { hydrantId, size })}
          />
        }
      />
      <CrewChoice
        label={strings.request.driver}
        filterLabel={text.findDriver}
        options={drivers.map((driver) => ({
          value: driver.id,
          label: driver.name,
          detail: [hasNamesake(driver.name) && driver.phone, duty(driver)].filter(Boolean).join(' · ') || undefined,
        }))}
        value={crew.driverId}
        onChange={(driverId) => onChange({ driverId })}
        none={text.noDrivers}
        add={
          <Button
            kind="secondary"
            icon="add"
            label={staffText.fleet.addDriver}
            onPress={() => navigation.navigate('Driver', { hydrantId })}
          />
        }
      />
      {children}
    </Card>
  );
}
