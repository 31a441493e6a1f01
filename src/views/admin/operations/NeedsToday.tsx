import { formatMoney, groupThousands } from '../../../../domain/numbers';
import type { HydrantLoad } from '../../../../domain/schemas/admin';
import { Row } from '../../../components/controls/Row';
import { Notice } from '../../../components/feedback/Notice';
import { Stack } from '../../../components/layout/containers';
import { Heading, Text } from '../../../components/theme/Text';
import { useCity } from '../../../store/queries/city';
import { admin } from '../../../utils/strings/admin';
import { useOpen } from '../../navigation/panels';
import { isUnready } from '../hydrants/StillToSetUp';

const text = admin.overview.needs;

/** What awaits an administrator, in the whole city. Each line opens what it counts, and a nought has no line. */
export function NeedsToday({ hydrants }: { hydrants: HydrantLoad[] }) {
  const open = useOpen();
  const { currency } = useCity();
  const [full, alsoFull] = hydrants.filter(({ waiting }) => waiting > 0);
  const opens = {
    disputesToRule: () => open('Rulings'),
    outLong: () => open('OutLong'),
    newFlags: () => open('Flags'),
    waiting: () => (alsoFull ? open('AllReports', { by: 'hydrant' }) : open('Hydrant', { id: full?.id })),
    lateRequests: () => open('Figure', { figure: 'late' }),
    reopenedComplaints: () => open('AllComplaints'),
    cashOutstanding: () => open('AllCash'),
  };
  const needs = (Object.keys(opens) as (keyof typeof opens)[])
    .map((name) => ({ name, total: hydrants.reduce((sum, hydrant) => sum + hydrant[name], 0) }))
    .filter(({ total }) => total > 0);
  if (needs.length === 0)
    return <Notice tone="good" message={hydrants.some(isUnready) ? text.nothingButSetUp : text.nothing} />;
  return (
    <Stack gap={6}>
      <Heading>{text.title}</Heading>
      {needs.map(({ name, total }) => (
        <Row key={name} onPress={opens[name]}>
          <Text>
            <Text variant="strong" color="primary">
              {name === 'cashOutstanding' ? formatMoney(currency, total) : groupThousands(total)}
            </Text>{' '}
            {text.counted[name](total === 1)}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}
