import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useState } from 'react';
import type { ComplaintInput } from '../../../../domain/schemas/complaint';
import { useStrings } from '../../../components/language/useStrings';
import { useComplaintAction, useFileComplaint } from '../../../store/queries/complaints';
import type { StackParams } from '../../navigation/routes';
import { useSaveForm } from '../forms/useSaveForm';

/** A form that files a complaint. Where an earlier try turns out to have been filed, newer words go in as a reply. */
export function useComplaintForm<Values extends { text: string }>(values: Values, version?: number) {
  const strings = useStrings();
  const navigation = useNavigation<NativeStackNavigationProp<StackParams>>();
  const [filedId, setFiledId] = useState<string>();
  const form = useSaveForm(values, { version, onSavedEarlier: setFiledId });
  const file = useFileComplaint();
  const act = useComplaintAction();

  const send = (toInput: (values: Values) => ComplaintInput) =>
    form.submit(
      (typed) => {
        const input = toInput(typed);
        const { consumerId } = input;
        return filedId ? act({ id: filedId, action: 'reply', text: typed.text, consumerId }) : file(input);
      },
      ({ id }) => navigation.replace('Complaint', { id }),
    );
  return {
    ...form,
    send,
    isFiled: filedId !== undefined,
    label: filedId ? strings.complaint.addAsReply : strings.complaint.send,
  };
}
