import { useState } from 'react';
import type { Key } from '../../../../domain/schemas/keys';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Card } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';
import { copyText } from '../../../store/device/clipboard';
import { keysText as text } from '../../../utils/strings/keys';
import { ShownOnce } from '../shared/ShownOnce';

export function NewToken({ name, token = '', onDone }: Key & { onDone(): void }) {
  const [isCopied, setIsCopied] = useState<boolean>();
  const copy = () =>
    copyText?.(token).then(
      () => setIsCopied(true),
      () => setIsCopied(false),
    );
  return (
    <ShownOnce kept={text.kept} beforeLeaving={text.leaveUnkept} onDone={onDone}>
      <Notice tone="waiting" message={text.keep(name)} />
      <Card title={text.token}>
        <Text selectable>{token}</Text>
        {copyText && <Button kind="secondary" label={text.copy} onPress={copy} />}
        {isCopied === true && <Notice tone="good" message={text.copied} />}
        {isCopied === false && <Notice message={text.notCopied} />}
      </Card>
      <Text color="muted">{text.use}</Text>
    </ShownOnce>
  );
}
