import { useState } from 'react';
import type { StaffMember } from '../../../../domain/schemas/admin';
import { Button } from '../../../components/controls/Button';
import { Check } from '../../../components/controls/Check';
import { Notice } from '../../../components/feedback/Notice';
import { QrCode } from '../../../components/graphics/QrCode';
import { useStrings } from '../../../components/language/useStrings';
import { Card } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';
import { admin } from '../../../utils/strings/admin';
import { useLeaveGuard } from '../../shared/forms/useLeaveGuard';
import { Page } from '../../shared/page/Page';

const text = admin.staff;

/** An admin's second factor. It is shown only this once, so no stray tap may close it. */
export function NewFactor({ name, totpUri = '', onDone }: StaffMember & { onDone(): void }) {
  const strings = useStrings();
  const [isScanned, setIsScanned] = useState(false);
  useLeaveGuard(isScanned ? undefined : text.leaveUnscanned);
  return (
    <Page
      footer={
        <>
          <Check label={text.scanned} value={isScanned} onChange={setIsScanned} />
          <Button label={strings.panel.done} disabled={!isScanned} onPress={onDone} />
        </>
      }
    >
      <Notice tone="waiting" message={text.scan(name)} />
      <QrCode text={totpUri} label={text.qr} />
      <Card title={text.key}>
        <Text selectable>{/secret=(\w+)/.exec(totpUri)?.[1]?.replace(/.{4}(?=.)/g, '$& ')}</Text>
      </Card>
    </Page>
  );
}
