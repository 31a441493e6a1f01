import { create } from 'zustand';

export interface Question {
  title: string;
  body: string;
  confirm: string;
  dismiss?: string;
  isDestructive?: boolean;
  onConfirm(): unknown;
}

/** The question that the app's one confirmation dialog is showing. */
export const useQuestion = create<Question | undefined>(() => undefined);

export const ask = (question: Question): void => useQuestion.setState(question, true);
export const dismissQuestion = (): void => useQuestion.setState(undefined, true);
