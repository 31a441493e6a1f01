import { useWatch } from 'react-hook-form';
import { Button } from '../../../components/controls/Button';
import { Check } from '../../../components/controls/Check';
import { Notice } from '../../../components/feedback/Notice';
import { Controlled } from '../../../components/forms/Controlled';
import { useStrings } from '../../../components/language/useStrings';
import { Text } from '../../../components/theme/Text';
import type { KnownRequest } from '../../../utils/format/timeline';
import { placeInMove } from '../../../utils/records/moves';
import { staffText } from '../../../utils/strings/staff';
import type { ScreenProps } from '../../navigation/routes';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { Page } from '../../shared/page/Page';
import { RefusalsCard, TargetsCard } from './batchCards';
import { blankMove, MoveFields, type Destination } from './MoveFields';
import { useBatch } from './useBatch';

const numbersOf = (requests: KnownRequest[]): string[] => requests.map(({ requestNo }) => requestNo);

/** Acts on the requests that were ticked in the list, and says which of them it leaves out and why. */
export function MoveMany({ navigation, route, destination }: ScreenProps<'Move'> & { destination?: Destination }) {
  const strings = useStrings();
  const text = staffText.move;
  const { action } = route.params;
  const batch = useBatch(action);
  const form = useSaveForm(blankMove, { asksBeforeLeaving: batch.open.length > 0 && batch.done.length === 0 });
  const { control } = form;
  const [hydrantId, visit, takesDrastic] = useWatch({ control, name: ['hydrantId', 'visit', 'takesDrastic'] });

  const move = { action, hydrantId, visit };
  const placed = (...places: ReturnType<typeof placeInMove>[]) =>
    batch.open.filter((request) => places.includes(placeInMove(request, move)));
  const targets = takesDrastic ? placed('plain', 'drastic') : placed('plain');
  const drastic = placed('drastic');
  const drasticWords = action === 'postpone' ? text.bookedLater : text.onTheRoad;
  const send = () =>
    form.submit(({ reason, anyway }) => batch.send(targets, move, { hydrantId, anyway, reason, ...visit }));

  const leftOut = [
    batch.changed.length > 0 && text.changed(numbersOf(batch.changed)),
    placed('barred').length > 0 && text.leftOut(placed('barred').length),
    placed('moved').length > 0 && text.movedAlready(numbersOf(placed('moved'))),
    drastic.length > 0 && !takesDrastic && drasticWords.left(numbersOf(drastic)),
  ].filter(Boolean);
  const outcome = (
    <>
      {batch.done.length > 0 && <Notice tone="good" message={text.did(batch.done.length, action)} />}
      <RefusalsCard refused={batch.refused} />
      <Notice isWarning tone="waiting" message={leftOut.join(' ')} />
    </>
  );

  const isOver = batch.done.length + batch.refused.length > 0 && targets.length === 0;
  if (!form.isBusy && (isOver || batch.open.length === placed('barred').length)) {
    return (
      <Page footer={<Button label={strings.panel.done} onPress={navigation.goBack} />}>
        {outcome}
        {batch.all.length === 0 && <Notice tone="info" message={text.nothing} />}
      </Page>
    );
  }

  return (
    <Page
      error={form.error}
      stage={`${batch.refused.length} refused`}
      footer={
        <OnlineButton
          kind={action === 'close' || action === 'reject' ? 'danger' : 'primary'}
          label={text.confirm(staffText.desk[action], targets.length)}
          disabled={targets.length === 0}
          busy={form.isBusy}
          onPress={send}
        />
      }
    >
      {outcome}
      {drastic.length > 0 && (
        <Controlled control={control} name="takesDrastic">
          {(field) => <Check {...field} label={drasticWords.take(drastic.length)} />}
        </Controlled>
      )}
      <TargetsCard requests={targets} />
      <Text color="muted">{text.what[action]}</Text>
      <MoveFields action={action} destination={destination} control={control} requests={batch.open} targets={targets} />
    </Page>
  );
}
