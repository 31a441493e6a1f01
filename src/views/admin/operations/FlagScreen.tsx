import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { fields } from '../../../../domain/fields';
import type { Flag } from '../../../../domain/schemas/flags';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { FormField } from '../../../components/forms/FormField';
import { useStrings } from '../../../components/language/useStrings';
import { Card, Fact, Stack } from '../../../components/layout/containers';
import { Heading, Text } from '../../../components/theme/Text';
import { useFlags, useReviewFlag } from '../../../store/queries/admin/flags';
import { useHydrantName } from '../../../store/queries/admin/hydrants';
import { useIsReadOnly } from '../../../store/queries/role';
import { formatMoment } from '../../../utils/format/dates';
import { describeFlag } from '../../../utils/format/flags';
import { admin } from '../../../utils/strings/admin';
import { flagsText as text } from '../../../utils/strings/flags';
import type { ScreenProps } from '../../navigation/routes';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { LoadingPage, Page } from '../../shared/page/Page';
import { FlagRow } from './FlagSummary';

interface Props {
  flag: Flag;
  /** The rest of its request's. */
  others: Flag[];
}

function FlagFacts({ flag, others, children }: Props & { children: ReactNode }) {
  const strings = useStrings();
  const navigation = useNavigation();
  const nameOfHydrant = useHydrantName();
  return (
    <>
      <Card title={text.kinds[flag.kind]}>
        <Text>{describeFlag(flag)}</Text>
        {flag.reason && <Text selectable>{text.reason(flag.reason)}</Text>}
        <Fact name={text.columns.when} value={formatMoment(strings, flag.at)} />
        <Fact name={admin.hydrant} value={nameOfHydrant(flag.hydrantId)} />
        {flag.driverName && <Fact name={text.driver} value={flag.driverName} />}
        <Text variant="small" color="muted">
          {text.accusesNobody}
        </Text>
        <Button
          kind="secondary"
          label={admin.view(flag.requestNo)}
          onPress={() => navigation.dispatch(StackActions.push('Request', { id: flag.requestId }))}
        />
      </Card>
      {children}
      {others.length > 0 && (
        <Stack gap={8}>
          <Heading>{text.others}</Heading>
          {others.map((other) => (
            <FlagRow key={other.id} flag={other} />
          ))}
        </Stack>
      )}
    </>
  );
}

function ReviewForm(props: Props) {
  const review = useReviewFlag(props.flag.id);
  const form = useSaveForm({ note: '' });
  return (
    <Page
      error={form.error}
      footer={<OnlineButton label={text.review} busy={form.isBusy} onPress={() => form.submit(review)} />}
    >
      <FlagFacts {...props}>
        <FormField
          control={form.control}
          name="note"
          rule={fields.reason}
          label={text.note}
          hint={text.noteHint}
          multiline
        />
      </FlagFacts>
    </Page>
  );
}

export function FlagScreen({ navigation, route: { params } }: ScreenProps<'Flag'>) {
  const strings = useStrings();
  const isReadOnly = useIsReadOnly();
  const list = useFlags({ requestId: params.requestId });
  if (!list.data) return <LoadingPage on={list} />;
  const flag = list.data.find(({ id }) => id === params.id);
  if (!flag) {
    return (
      <Page>
        <EmptyState picture="flag" title={text.gone} />
      </Page>
    );
  }

  const { review } = flag;
  const others = list.data.filter((other) => other !== flag);
  if (!review && !isReadOnly) return <ReviewForm flag={flag} others={others} />;
  return (
    <Page shows={list} footer={!isReadOnly && <Button label={strings.panel.done} onPress={navigation.goBack} />}>
      <FlagFacts flag={flag} others={others}>
        {review && (
          <Card title={text.reviewedBy(review.by, formatMoment(strings, review.at))}>
            <Text selectable>{review.note}</Text>
          </Card>
        )}
      </FlagFacts>
    </Page>
  );
}
