import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/controls/Button';
import { Check } from '../../../components/controls/Check';
import { useStrings } from '../../../components/language/useStrings';
import type { Question } from '../../../store/ui/question';
import { useLeaveGuard } from '../../shared/forms/useLeaveGuard';
import { Page } from '../../shared/page/Page';

interface Props {
  /** What the user ticks once the secret is safe. */
  kept: string;
  beforeLeaving: Omit<Question, 'onConfirm'>;
  onDone(): void;
  children: ReactNode;
}

/** A page with a secret that is shown only this once, so no stray tap may close it. */
export function ShownOnce({ kept, beforeLeaving, onDone, children }: Props) {
  const strings = useStrings();
  const [isKept, setIsKept] = useState(false);
  useLeaveGuard(isKept ? undefined : beforeLeaving);
  return (
    <Page
      footer={
        <>
          <Check label={kept} value={isKept} onChange={setIsKept} />
          <Button label={strings.panel.done} disabled={!isKept} onPress={onDone} />
        </>
      }
    >
      {children}
    </Page>
  );
}
