import { readDate } from '../../../../domain/reading';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { Card } from '../../../components/layout/containers';
import { useCashBook, useCashEntries, useReversal } from '../../../store/queries/cash';
import { addDays } from '../../../utils/format/dates';
import { cashText } from '../../../utils/strings/cash';
import type { ScreenProps } from '../../navigation/routes';
import { ReasonField } from '../../shared/forms/ReasonField';
import { useFinishWhenSaved } from '../../shared/forms/useFinishWhenSaved';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { LoadingPage, Page } from '../../shared/page/Page';
import { EntryFacts } from './EntryRow';

const text = cashText.reversal;

export function ReversalScreen({ navigation, route: { params } }: ScreenProps<'Reversal'>) {
  const { id, day, ...account } = params;
  // `day` is the hand-in's date in UTC, which is within a day of the city's. It may come from the address bar.
  const near = readDate(day ?? '');
  const list = useCashEntries({
    ...account,
    figure: 'handedIn',
    from: near && addDays(near, -1),
    to: near && addDays(near, 1),
  });
  const entry = list.data?.find((one) => one.id === id);
  const drivers = useCashBook({ hydrantId: account.hydrantId }).data?.items;
  const phone = drivers?.find(({ driverId }) => driverId === account.driverId)?.phone;
  const reverse = useReversal(id);
  const form = useSaveForm({ reason: '' });
  const send = () => form.submit(reverse, () => navigation.goBack());
  useFinishWhenSaved(form, entry?.isReversed === true, send);
  if (!list.data) return <LoadingPage on={list} />;
  if (!entry) {
    return (
      <Page>
        <EmptyState picture="money" title={text.missing} />
      </Page>
    );
  }

  return (
    <Page
      error={form.error}
      footer={
        <OnlineButton kind="danger" label={text.title} busy={form.isBusy} disabled={entry.isReversed} onPress={send} />
      }
    >
      <Card title={entry.driverName}>
        <EntryFacts entry={entry} amount={entry.amount} driver={phone} />
      </Card>
      {entry.isReversed && !form.isBusy && <Notice isWarning message={text.already} />}
      <ReasonField control={form.control} name="reason" hint={text.hint} autoFocus />
    </Page>
  );
}
