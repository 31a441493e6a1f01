import { useController } from 'react-hook-form';
import { complaintCategories, type ComplaintCategory } from '../../../domain/complaintStatus';
import { fields } from '../../../domain/fields';
import { Choices } from '../../components/Choices';
import { FormField } from '../../components/TextField';
import { useStrings } from '../../components/useStrings';
import { useListedRequests, useRequests } from '../../store/requests';
import { formatDay } from '../../utils/dates';
import type { ScreenProps } from '../navigation/routes';
import { OnlineButton } from '../common/OnlineButton';
import { Page } from '../common/Page';
import { useComplaintForm } from './useComplaintForm';

/** An older request is complained of from its own screen. */
const RECENT_REQUESTS = 5;

export function NewComplaintScreen({ route: { params } }: ScreenProps<'NewComplaint'>) {
  const strings = useStrings();
  const text = strings.complaint;
  const categories = complaintCategories.map((value) => ({ value, label: strings.categories[value] }));
  const form = useComplaintForm({ category: '' as ComplaintCategory, requestId: params?.requestId ?? '', text: '' });
  const { control } = form;
  const category = useController({ control, name: 'category', rules: { required: text.chooseCategory } });
  const request = useController({ control, name: 'requestId' });
  const recent = useRequests({}).data?.slice(0, RECENT_REQUESTS) ?? [];
  const requests = useListedRequests([...new Set([...recent, ...(params?.requestId ? [params.requestId] : [])])]).map(
    ({ id, requestNo, preferredDate }) => ({ value: id, label: requestNo, detail: formatDay(strings, preferredDate) }),
  );
  const send = () => form.send((values) => values);

  return (
    <Page error={form.error} footer={<OnlineButton label={form.label} busy={form.isBusy} onPress={send} />}>
      <Choices
        label={text.category}
        options={categories}
        value={category.field.value}
        onChange={category.field.onChange}
        error={category.fieldState.error?.message}
      />
      {requests.length > 0 && (
        <Choices
          label={text.request}
          options={[{ value: '', label: text.noRequest }, ...requests]}
          value={request.field.value}
          onChange={request.field.onChange}
        />
      )}
      <FormField
        control={control}
        name="text"
        rule={fields.complaint}
        label={text.text}
        hint={text.textHint}
        multiline
      />
    </Page>
  );
}
