import { useController } from 'react-hook-form';
import { complaintCategories, type ComplaintCategory } from '../../../../domain/complaintStatus';
import { fields } from '../../../../domain/fields';
import type { Consumer } from '../../../../domain/schemas/account';
import type { TankerRequest } from '../../../../domain/schemas/request';
import { Choices } from '../../../components/controls/Choices';
import { FormField } from '../../../components/forms/FormField';
import { useStrings } from '../../../components/language/useStrings';
import { formatDay } from '../../../utils/format/dates';
import { ForCaller } from '../forms/ForCaller';
import { OnlineButton } from '../page/OnlineButton';
import { Page } from '../page/Page';
import { useComplaintForm } from './useComplaintForm';

interface Props {
  /** The requests that it can be about. */
  recent: TankerRequest[];
  requestId?: string;
  /** Whom a desk is filing it for. */
  caller?: Consumer;
}

export function ComplaintForm({ recent, requestId = '', caller }: Props) {
  const strings = useStrings();
  const text = strings.complaint;
  const categories = complaintCategories.map((value) => ({ value, label: strings.categories[value] }));
  const form = useComplaintForm({ category: '' as ComplaintCategory, requestId, text: '' });
  const { control } = form;
  const category = useController({ control, name: 'category', rules: { required: text.chooseCategory } });
  const request = useController({ control, name: 'requestId' });
  const requests = recent.map(({ id, requestNo, preferredDate }) => ({
    value: id,
    label: requestNo,
    detail: formatDay(strings, preferredDate),
  }));
  const send = () => form.send((values) => ({ ...values, consumerId: caller?.id }));

  return (
    <Page error={form.error} footer={<OnlineButton label={form.label} busy={form.isBusy} onPress={send} />}>
      <ForCaller caller={caller} />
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
