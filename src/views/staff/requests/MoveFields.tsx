import type { ComponentType } from 'react';
import type { Control } from 'react-hook-form';
import type { Day } from '../../../../domain/schemas/request';
import { Notice } from '../../../components/feedback/Notice';
import { Controlled } from '../../../components/forms/Controlled';
import { FieldNote } from '../../../components/forms/TextField';
import { useStrings } from '../../../components/language/useStrings';
import { useCity } from '../../../store/queries/city';
import { useDaysOfRequests } from '../../../store/queries/requests';
import type { KnownRequest } from '../../../utils/format/timeline';
import { daysOnOffer, type Visit } from '../../../utils/format/visits';
import type { Move } from '../../../utils/records/moves';
import { staffText } from '../../../utils/strings/staff';
import { ReasonField } from '../../shared/forms/ReasonField';
import { VisitChoices } from '../../shared/requests/VisitChoices';

export const blankMove = { hydrantId: '', anyway: false, visit: null as Visit | null, reason: '', takesDrastic: false };

export interface FieldsProps {
  control: Control<typeof blankMove>;
  /** All that the form is about. */
  requests: KnownRequest[];
  /** Those of them that it would act on as it stands. */
  targets: KnownRequest[];
}

/** The fields that say where to reassign, which only an admin has. */
export type Destination = ComponentType<FieldsProps>;

/** A day is marked where no hydrant of these requests can take it, and warned of where only some cannot. */
function VisitField({ control, requests }: FieldsProps) {
  const strings = useStrings();
  const city = useCity();
  const onePerHydrant = [...new Map(requests.map((request) => [request.hydrantId, request])).values()];
  const daysOfEach = useDaysOfRequests(onePerHydrant.map(({ id }) => id));
  const dayAt = (index: number, date: string) => daysOfEach[index]?.find((day) => day.date === date);
  const isShut = (day: Day | undefined): day is Day => day !== undefined && day.state !== 'open';
  const shutEverywhere = city.days.flatMap(({ date }) => {
    const days = onePerHydrant.map((_, index) => dayAt(index, date));
    return days.every(isShut) ? (days[0] ?? []) : [];
  });
  const shutOn = (date: string): string[] =>
    onePerHydrant.filter((_, index) => isShut(dayAt(index, date))).map(({ hydrant }) => hydrant.name);

  return (
    <Controlled control={control} name="visit" required={strings.postpone.choose}>
      {({ value, onChange, error }) => (
        <>
          <VisitChoices days={daysOnOffer(city, shutEverywhere)} value={value ?? undefined} onChange={onChange} />
          <FieldNote error={error} />
          {value && shutOn(value.preferredDate).length > 0 && (
            <Notice isWarning tone="waiting" message={staffText.move.shutAt(shutOn(value.preferredDate))} />
          )}
        </>
      )}
    </Controlled>
  );
}

export function MoveFields({
  action,
  destination: DestinationFields,
  ...props
}: FieldsProps & { action: Move['action']; destination?: Destination }) {
  const text = staffText.move;
  const hint = action === 'close' ? text.closeHint : text.reasonHint;
  return (
    <>
      {action === 'reassign' && DestinationFields && <DestinationFields {...props} />}
      {action === 'postpone' && <VisitField {...props} />}
      {action !== 'accept' && <ReasonField control={props.control} name="reason" hint={hint} />}
    </>
  );
}
