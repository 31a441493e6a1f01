import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { fields } from '../../../../domain/fields';
import { readWhole } from '../../../../domain/reading';
import type { CashEntry, CashRow } from '../../../../domain/schemas/cash';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { FormField } from '../../../components/forms/FormField';
import { Card, Wrap } from '../../../components/layout/containers';
import { Heading, Text } from '../../../components/theme/Text';
import { useCashBook, useCashEntries, useHandIn } from '../../../store/queries/cash';
import { useCity, useMoney } from '../../../store/queries/city';
import { useMe } from '../../../store/queries/profile';
import { cashText } from '../../../utils/strings/cash';
import type { ScreenProps } from '../../navigation/routes';
import { useFinishWhenSaved } from '../../shared/forms/useFinishWhenSaved';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { LoadingPage, Page } from '../../shared/page/Page';
import { EntryRow } from './EntryRow';

const text = cashText.handIn;

function Account({ driver: { name, phone, balance } }: { driver: CashRow }) {
  const money = useMoney();
  return (
    <Card title={name}>
      <Text color="muted">{phone}</Text>
      <Wrap spread>
        <Text>{balance < 0 ? cashText.inCredit : cashText.owes}</Text>
        <Text variant="title">{money(Math.abs(balance))}</Text>
      </Wrap>
    </Card>
  );
}

/** They are in view, so that the same money is not recorded twice. */
function TodaysEntries({ entries }: { entries: CashEntry[] }) {
  return (
    <>
      {entries.length > 0 && <Heading>{text.earlier}</Heading>}
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} amount={entry.amount} />
      ))}
    </>
  );
}

interface Saved {
  id: string;
  /** It is what an earlier try sent, and not what the form held at the end. */
  isEarlierTry: boolean;
}

interface FormProps {
  driver: CashRow;
  hydrantId?: string;
  entries: CashEntry[];
  onSaved(saved: Saved): void;
}

function HandInForm({ driver, hydrantId, entries, onSaved }: FormProps) {
  const money = useMoney();
  const { currency } = useCity();
  const ownName = useMe().data?.staff?.name;
  const handIn = useHandIn();
  const form = useSaveForm({ amount: '', note: '' }, { onSavedEarlier: (id) => onSaved({ id, isEarlierTry: true }) });
  const { control } = form;
  const amount = readWhole(useWatch({ control, name: 'amount' }));
  const save = () =>
    form.submit(
      ({ note }) => handIn({ driverId: driver.driverId, hydrantId, amount: amount ?? 0, note }),
      ({ id }) => onSaved({ id, isEarlierTry: false }),
    );

  const [known] = useState(entries);
  const newest = entries.find(({ id, kind }) => kind === 'hand_in' && !known.some((entry) => entry.id === id));
  useFinishWhenSaved(form, newest?.amount === amount && newest?.staffName === ownName, save);
  const excess = (amount ?? 0) - Math.max(driver.balance, 0);
  const warnings = [
    newest && text.meanwhile(newest.staffName ?? '', money(newest.amount)),
    excess > 0 && text.tooMuch(money(excess)),
  ];

  return (
    <Page
      error={form.error}
      footer={<OnlineButton label={text.save(amount ? money(amount) : undefined)} busy={form.isBusy} onPress={save} />}
    >
      <Account driver={driver} />
      <FormField
        control={control}
        name="amount"
        rule={fields.whole}
        label={text.amount(currency)}
        hint={text.amountHint}
        inputMode="numeric"
        autoComplete="off"
        autoFocus
        onSubmitEditing={save}
      />
      {/* While it saves, the entry that turns up is this form's own. */}
      {!form.isBusy && <Notice isWarning message={warnings.filter(Boolean).join(' ')} />}
      <FormField control={control} name="note" rule={fields.note} label={text.note} />
      <TodaysEntries entries={entries} />
    </Page>
  );
}

export function HandInScreen({ navigation, route: { params } }: ScreenProps<'HandIn'>) {
  const { driverId, hydrantId } = params;
  const book = useCashBook({ hydrantId });
  const handedIn = useCashEntries({ hydrantId, driverId, figure: 'handedIn' });
  const [saved, setSaved] = useState<Saved>();
  if (!book.data) return <LoadingPage on={book} />;
  if (!handedIn.data) return <LoadingPage on={handedIn} />;

  const entries = handedIn.data;
  const driver = book.data.items.find((row) => row.driverId === driverId);
  if (driver && !saved)
    return <HandInForm driver={driver} hydrantId={hydrantId} entries={entries} onSaved={setSaved} />;

  const isStanding = saved && !entries.some(({ id, isReversed }) => id === saved.id && isReversed);
  return (
    <Page footer={<Button label={text.done} onPress={navigation.goBack} />}>
      {isStanding && <Notice tone="good" message={text.saved} />}
      {isStanding && saved.isEarlierTry && <Notice isWarning message={text.savedEarlier} />}
      {driver ? <Account driver={driver} /> : <EmptyState picture="money" title={text.noAccount} />}
      <TodaysEntries entries={entries} />
    </Page>
  );
}
