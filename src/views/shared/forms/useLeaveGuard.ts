import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { ask, dismissQuestion, type Question } from '../../../store/ui/question';

/** Asks this question, where there is one, before the user leaves the screen. Gives a way to leave without it. */
export function useLeaveGuard(question: Omit<Question, 'onConfirm'> | undefined): (navigate: () => void) => void {
  const navigation = useNavigation();
  const isLeaving = useRef(false);
  usePreventRemove(question !== undefined, ({ data }) => {
    const onConfirm = (): void => navigation.dispatch(data.action);
    if (isLeaving.current || !question) onConfirm();
    else ask({ ...question, isDestructive: true, onConfirm });
  });

  return (navigate) => {
    // An answer that comes after the user has moved on must not move the screen that they are on now.
    if (!navigation.isFocused()) return;
    dismissQuestion();
    isLeaving.current = true;
    navigate();
    isLeaving.current = false;
  };
}
