import { useState } from 'react';
import { fields } from '../../../../domain/fields';
import type { Language } from '../../../../domain/words';
import { Button } from '../../../components/controls/Button';
import { Controlled } from '../../../components/forms/Controlled';
import { FormField } from '../../../components/forms/FormField';
import { Heading } from '../../../components/theme/Text';
import { useStrings } from '../../../components/language/useStrings';
import { useRegisterCaller } from '../../../store/queries/consumers';
import {
  AddressFields,
  SaveWithPinButton,
  toAddressInput,
  type AddressValues,
} from '../../shared/address/AddressFields';
import { Page } from '../../shared/page/Page';
import { BillNumberField, NameField } from '../../shared/forms/personFields';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import type { ScreenProps } from '../../navigation/routes';
import { TheirLanguage } from '../forms/TheirLanguage';

export function NewCallerScreen({ navigation, route: { params } }: ScreenProps<'NewCaller'>) {
  const strings = useStrings();
  const text = strings.callers;
  const register = useRegisterCaller();
  const [savedId, setSavedId] = useState<string>();
  const { mobile, name = '', number = '', address } = params?.known ?? {};
  const form = useSaveForm<
    AddressValues & { mobile: string; name: string; existingConsumerNo: string; language?: Language }
  >(
    {
      mobile: mobile ?? '',
      name,
      existingConsumerNo: number,
      label: strings.address.firstLabel,
      text: address ?? '',
      pin: null,
      language: undefined,
    },
    { onSavedEarlier: setSavedId },
  );
  const { control } = form;
  const show = ({ id }: { id: string }): void => navigation.replace('Consumer', { id });
  const save = () =>
    form.submit(
      ({ label, text: words, pin, ...person }) =>
        register({ ...person, address: toAddressInput({ label, text: words, pin }) }),
      show,
    );

  return (
    <Page
      error={form.error}
      footer={
        savedId ? (
          <Button label={strings.consumers.open} onPress={() => form.leave(() => show({ id: savedId }))} />
        ) : (
          <SaveWithPinButton control={control} label={text.register} busy={form.isBusy} onPress={save} />
        )
      }
    >
      <FormField
        control={control}
        name="mobile"
        rule={fields.mobile}
        label={text.mobile}
        hint={text.mobileHint}
        inputMode="tel"
        autoComplete="off"
      />
      <NameField control={control} name="name" label={text.name} autoComplete="off" />
      <BillNumberField control={control} name="existingConsumerNo" label={text.billNo} autoComplete="off" />
      <Controlled control={control} name="language">
        {(field) => <TheirLanguage {...field} />}
      </Controlled>
      <Heading>{strings.address.section}</Heading>
      <AddressFields control={control} isCallers />
    </Page>
  );
}
