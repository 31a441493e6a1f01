import { useController } from 'react-hook-form';
import { complaintCategories, type ComplaintCategory } from '../../../domain/complaintStatus';
import { fields } from '../../../domain/fields';
import { Choices } from '../../components/Choices';
import { FormField } from '../../components/TextField';
import { useFileComplaint } from '../../store/complaints';
import { useOwnRequests } from '../../store/requests';
import { formatDay } from '../../utils/dates';
import { strings } from '../../utils/strings';
import type { ScreenProps } from '../navigation/routes';
import { OnlineButton } from '../common/OnlineButton';
import { Page } from '../common/Page';
import { useSaveForm } from '../common/useSaveForm';

/** An older request is complained of from its own screen. */
const RECENT_REQUESTS = 5;
const categories = complaintCategories.map((value) => ({ value, label: strings.categories[value] }));

export function NewComplaintScreen({ navigation, route: { params } }: ScreenProps<'NewComplaint'>) {
  const text = strings.complaint;
  const file = useFileComplaint();
  const form = useSaveForm({ category: '' as ComplaintCategory, requestId: params?.requestId ?? '', text: '' });
  const { control } = form;
  const category = useController({ control, name: 'category', rules: { required: text.chooseCategory } });
  const request = useController({ control, name: 'requestId' });
  const requests = (useOwnRequests({}).data ?? [])
    .filter(({ id }, index) => index < RECENT_REQUESTS || id === params?.requestId)
    .map(({ id, requestNo, preferredDate }) => ({ value: id, label: requestNo, detail: formatDay(preferredDate) }));
  const send = () => form.submit(file.mutateAsync, ({ id }) => navigation.replace('Complaint', { id }));

  return (
    <Page error={form.error} footer={<OnlineButton label={text.send} busy={form.isBusy} onPress={send} />}>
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
