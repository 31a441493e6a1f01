import { useState } from 'react';
import type { Language } from '../../../../domain/words';
import { Button } from '../../../components/controls/Button';
import { Controlled } from '../../../components/forms/Controlled';
import { useStrings } from '../../../components/language/useStrings';
import { Heading } from '../../../components/theme/Text';
import { useRegisterCaller } from '../../../store/queries/consumers';
import { staffText } from '../../../utils/strings/staff';
import type { ScreenProps } from '../../navigation/routes';
import {
  AddressFields,
  SaveWithPinButton,
  toAddressInput,
  type AddressValues,
} from '../../shared/address/AddressFields';
import { BillNumberField, MobileField, NameField } from '../../shared/forms/personFields';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { Page } from '../../shared/page/Page';
import { TheirLanguage } from '../forms/TheirLanguage';

export function NewCallerScreen({ navigation, route: { params } }: ScreenProps<'NewCaller'>) {
  const strings = useStrings();
  const text = staffText.callers;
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
      <MobileField control={control} name="mobile" label={text.mobile} hint={text.mobileHint} autoComplete="off" />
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
