import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import { useStrings } from '../../../components/language/useStrings';
import type { ApiError } from '../../../store/api/apiError';
import { useAction } from '../page/useAction';
import { useLeaveGuard } from './useLeaveGuard';

interface Options {
  asksBeforeLeaving?: boolean;
  /** The record's, where the form is about one. */
  version?: number;
  /** The form is a verdict on the whole record, so the user must hear of any change to it first. */
  mindsAnyChange?: boolean;
  /** An earlier try was saved after all, with other content, as this record. */
  onSavedEarlier?(id: string): void;
}

const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

/**
 * A form that saves once however often it is tapped, puts a refusal beside the field that it names, and asks before
 * the user leaves with something typed.
 *
 * When someone else changes the record, untouched fields follow it. If they changed a field that this user has changed
 * too, the form keeps the older version, so that its next save is refused and the user is told.
 */
export function useSaveForm<Values extends FieldValues>(saved: Values, options: Options = {}) {
  const strings = useStrings();
  const { asksBeforeLeaving = true, version, mindsAnyChange, onSavedEarlier } = options;
  const form = useForm<Values>({ defaultValues: saved as DefaultValues<Values> });
  const action = useAction(version);
  const shown = useRef({ values: saved, version });
  /** The version before a clash that the user has yet to hear of, and the newest that a refusal told them of. */
  const conflict = useRef<{ before?: number; told: number }>({ told: 0 });
  const [theirs, setTheirs] = useState<string[]>([]);

  const follow = useEffectEvent(() => {
    const before = shown.current;
    if (before.version === version) return;
    shown.current = { values: saved, version };
    const typed = form.getValues();
    const names = before.version === undefined ? [] : Object.keys(saved);
    const moved = names.filter(
      (name) => !isSame(saved[name], before.values[name]) && !isSame(saved[name], typed[name]),
    );
    const clashes = moved.filter((name) => !isSame(typed[name], before.values[name]));
    const followed = moved.filter((name) => !clashes.includes(name)).map((name) => [name, saved[name]]);
    form.reset(saved, { keepErrors: true });
    form.reset({ ...typed, ...Object.fromEntries(followed) }, { keepDefaultValues: true, keepErrors: true });

    if (clashes.length > 0)
      setTheirs(
        clashes.map((name) => saved[name]).filter((value) => typeof value === 'string' && !value.startsWith('[')),
      );
    if ((mindsAnyChange || clashes.length > 0) && (version ?? 0) > conflict.current.told)
      conflict.current.before ??= before.version;
  });
  useEffect(() => follow(), [version]);

  const isUnsure = action.isBusy || action.failure?.code === 'offline';
  const question = isUnsure ? strings.leaveUnsure : strings.discard;
  const leave = useLeaveGuard(asksBeforeLeaving && form.formState.isDirty ? question : undefined);

  function refuse(error: ApiError, values: Values): void {
    const field = error.field?.split('.').at(-1);
    if (field && typeof values[field] === 'string') {
      return form.setError(field as Path<Values>, { message: error.message }, { shouldFocus: true });
    }
    if (error.version !== undefined) conflict.current = { told: error.version };
    if (error.savedId) onSavedEarlier?.(error.savedId);
    throw error;
  }

  /** `save` gets the version that the user has seen. `then` navigates, unless the user has already left. */
  function submit<Result>(
    save: (values: Values, version?: number) => Promise<Result>,
    then?: (result: Result) => void,
    name?: string,
  ): Promise<void> {
    const onValid = (values: Values) =>
      save(values, conflict.current.before ?? version).then(
        (result) => then && leave(() => then(result)),
        (error: ApiError) => refuse(error, values),
      );
    return action.run(form.handleSubmit(onValid), name);
  }

  const { control, setValue, getValues, reset } = form;
  const error =
    action.failure?.code === 'changed' && theirs.length > 0
      ? strings.nowSays(action.failure.message, theirs)
      : action.error;
  return { ...action, error, control, setValue, getValues, reset, submit, leave, isDirty: form.formState.isDirty };
}
