import { asciiDigits, withoutTelLink } from '../../../../domain/numbers';
import type { RegisterRow } from '../../../../domain/schemas/account';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Stack } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';
import { useConsumerSearch } from '../../../store/queries/consumers';
import { useIsReadOnly } from '../../../store/queries/role';
import { looksLikeMobile } from '../../../utils/format/consumers';
import { staffText } from '../../../utils/strings/staff';
import type { Open, ScreenProps } from '../../navigation/routes';
import { LoadingOrError } from '../../shared/page/LoadingOrError';
import { Page } from '../../shared/page/Page';
import { WriteButton } from '../../shared/page/WriteButton';
import { RowToForm } from '../lists/RowToForm';
import { SearchField, useSearch } from '../lists/SearchField';
import { ConsumerRow } from './ConsumerRow';

function RegisterListItem({ row, onPress }: { row: RegisterRow; onPress(): void }) {
  return (
    <RowToForm onPress={onPress}>
      <Text variant="strong">{row.name}</Text>
      <Text variant="small">{[row.mobile, staffText.claims.of(row.number)].filter(Boolean).join(' · ')}</Text>
      {row.address && (
        <Text variant="small" color="muted">
          {row.address}
        </Text>
      )}
    </RowToForm>
  );
}

function Results({ q, open }: { q: string; open: Open }) {
  const text = staffText.callers;
  const found = useConsumerSearch(q);
  const isReadOnly = useIsReadOnly();
  if (!found.data) return <LoadingOrError on={found} />;
  const { ids, rows } = found.data;
  if (ids.length + rows.length === 0) {
    if (!/\d/.test(asciiDigits(q))) return <EmptyState picture="search" title={text.noNames} body={text.noNamesBody} />;
    const mobile = withoutTelLink(q);
    const known = looksLikeMobile(mobile) ? { mobile } : { number: q };
    return (
      <EmptyState picture="search" title={text.nobody} body={isReadOnly ? text.noNamesBody : text.nobodyBody}>
        <WriteButton icon="add" label={text.register} onPress={() => open('NewCaller', { known })} />
      </EmptyState>
    );
  }
  return (
    <Stack gap={8}>
      {ids.map((id) => (
        <ConsumerRow key={id} id={id} onPress={() => open('Consumer', { id })} />
      ))}
      {rows.length > 0 && <Text variant="label">{text.onRegister}</Text>}
      {rows.map((known) => (
        <RegisterListItem key={known.number} row={known} onPress={() => open('NewCaller', { known })} />
      ))}
    </Stack>
  );
}

export function FindScreen({
  navigation,
  open = navigation.navigate as Open,
}: ScreenProps<'Consumers'> & { open?: Open }) {
  const text = staffText.callers;
  const search = useSearch();
  // What the last search found must not stand under the next caller's number.
  const q = search.q === search.typed.trim() ? search.q : undefined;
  return (
    <Page>
      <SearchField label={text.search} search={search} inputMode="text" autoFocus />
      {q && <Results q={q} open={open} />}
      {search.typed.trim() === '' && <EmptyState picture="phone" title={text.start} body={text.startBody} />}
    </Page>
  );
}
