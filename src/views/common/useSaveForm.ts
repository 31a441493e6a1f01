import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { get, useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { ApiError } from '../../store/api';
import { ask } from '../../store/question';
import { strings } from '../../utils/strings';

/**
 * A form that saves once however often it is tapped, puts a refusal beside the field that it names, and asks before
 * the user leaves with something typed.
 */
export function useSaveForm<Values extends FieldValues>(defaultValues: Values, { asksBeforeLeaving = true } = {}) {
  const form = useForm<Values>({ defaultValues: defaultValues as DefaultValues<Values> });
  const { errors, isDirty, isSubmitting } = form.formState;
  const navigation = useNavigation();
  const isSaving = useRef(false);
  const isSaved = useRef(false);

  usePreventRemove(asksBeforeLeaving && isDirty, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (isSaved.current) return leave();
    const { title, body, confirm, keep } = strings.discard;
    ask({ title, body, confirm, dismiss: keep, isDestructive: true, onConfirm: leave });
  });

  /** Navigates away without the question. */
  function leave(navigate: () => void): void {
    isSaved.current = true;
    navigate();
    isSaved.current = false;
  }

  async function submit<Result>(
    save: (values: Values) => Promise<Result>,
    then?: (result: Result) => void,
  ): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    await form.handleSubmit((values) =>
      save(values).then(
        (result) => leave(() => then?.(result)),
        ({ field, message }: ApiError) => {
          const isField = field !== undefined && typeof get(values, field) === 'string';
          form.setError(isField ? (field as Path<Values>) : 'root', { message }, { shouldFocus: isField });
        },
      ),
    )();
    isSaving.current = false;
  }

  return {
    control: form.control,
    setValue: form.setValue,
    reset: form.reset,
    clearErrors: form.clearErrors,
    submit,
    leave,
    isBusy: isSubmitting,
    error: errors.root?.message,
  };
}
