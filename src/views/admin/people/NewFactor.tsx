import type { StaffMember } from '../../../../domain/schemas/admin';
import { Notice } from '../../../components/feedback/Notice';
import { QrCode } from '../../../components/graphics/QrCode';
import { Card } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';
import { admin } from '../../../utils/strings/admin';
import { ShownOnce } from '../shared/ShownOnce';

const text = admin.staff;

/** The second factor of an admin or an auditor. */
export function NewFactor({ name, totpUri = '', onDone }: StaffMember & { onDone(): void }) {
  return (
    <ShownOnce kept={text.scanned} beforeLeaving={text.leaveUnscanned} onDone={onDone}>
      <Notice tone="waiting" message={text.scan(name)} />
      <QrCode text={totpUri} label={text.qr} />
      <Card title={text.key}>
        <Text selectable>{/secret=(\w+)/.exec(totpUri)?.[1]?.replace(/.{4}(?=.)/g, '$& ')}</Text>
      </Card>
    </ShownOnce>
  );
}
