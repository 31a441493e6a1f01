import type { ComponentType } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { Day } from '../../../../domain/schemas/request';
import { Check } from '../../../components/controls/Check';
import { Notice } from '../../../components/feedback/Notice';
import { Controlled } from '../../../components/forms/Controlled';
import { FieldNote } from '../../../components/forms/TextField';
import { useStrings } from '../../../components/language/useStrings';
import { useCity } from '../../../store/queries/city';
import { useDaysOfRequests } from '../../../store/queries/requests';
import { useIsAdmin } from '../../../store/queries/role';
import type { KnownRequest } from '../../../utils/format/timeline';
import { daysOnOffer, type Visit } from '../../../utils/format/visits';
import type { Move } from '../../../utils/records/moves';
import { staffText } from '../../../utils/strings/staff';
import { ReasonField } from '../../shared/forms/ReasonField';
import { VisitChoices } from '../../shared/requests/VisitChoices';

export const blankMove = {
  hydrantId: '',
  anyway: false,
  visit: null as Visit | null,
  reason: '',
  takesDrastic: false,
  isVoid: false,
};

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
  const isAdmin = useIsAdmin();
  const anyway = useWatch({ control, name: 'anyway' });
  // One consumer's ration says nothing of the others'. The answer lists each request that its ration kept back.
  const shutStates = { open: false, closed: true, full: !anyway, too_soon: !anyway && requests.length === 1 };
  const isShut = (day: Day | undefined): day is Day => day !== undefined && shutStates[day.state];
  const shutEverywhere = city.days.flatMap(({ date }) => {
    const days = onePerHydrant.map((_, index) => dayAt(index, date));
    return days.every(isShut) ? (days[0] ?? []) : [];
  });
  const shutOn = (date: string): string[] =>
    onePerHydrant.filter((_, index) => isShut(dayAt(index, date))).map(({ hydrant }) => hydrant.name);
  function warningFor(date: string): string | undefined {
    if (shutStates.too_soon && dayAt(0, date)?.state === 'too_soon') return staffText.move.tooSoon;
    return shutOn(date).length > 0 ? staffText.move.shutAt(shutOn(date)) : undefined;
  }

  return (
    <Controlled control={control} name="visit" required={strings.postpone.choose}>
      {({ value, onChange, error }) => (
        <>
          <VisitChoices days={daysOnOffer(city, shutEverywhere)} value={value ?? undefined} onChange={onChange} />
          <FieldNote error={error} />
          {isAdmin && (
            <Controlled control={control} name="anyway">
              {(field) => <Check {...field} label={staffText.move.anyway} />}
            </Controlled>
          )}
          <Notice isWarning message={value ? warningFor(value.preferredDate) : undefined} />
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
