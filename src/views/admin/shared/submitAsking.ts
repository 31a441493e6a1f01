import type { FieldValues } from 'react-hook-form';
import { ask, type Question } from '../../../store/ui/question';
import type { useSaveForm } from '../../shared/forms/useSaveForm';

export type Consequence = Omit<Question, 'onConfirm'> | undefined;

interface Steps<Values, Result> {
  /** Whom these values would affect, where that must be agreed to first. */
  consequence(values: NoInfer<Values>): Consequence | Promise<Consequence>;
  save(values: NoInfer<Values>, version?: number): Promise<Result>;
  onSaved(result: Result): void;
}

/** Submits a form under the name `save`, asking first where it has a consequence. What was asked about is what is sent. */
export async function submitAsking<Values extends FieldValues, Result>(
  form: ReturnType<typeof useSaveForm<Values>>,
  { consequence, save, onSaved }: Steps<Values, Result>,
): Promise<void> {
  let checked: { values: Values; version?: number; question: Consequence } | undefined;
  await form.submit(
    async (values, version) => (checked = { values, version, question: await consequence(values) }),
    undefined,
    'save',
  );
  if (!checked) return;

  const { values, version, question } = checked;
  const onConfirm = () => form.submit(() => save(values, version), onSaved, 'save');
  return question ? ask({ ...question, onConfirm }) : onConfirm();
}
