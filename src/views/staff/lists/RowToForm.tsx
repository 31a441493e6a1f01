import type { ReactNode } from 'react';
import { Row } from '../../../components/controls/Row';
import { Card, Stack } from '../../../components/layout/containers';
import { useIsReadOnly } from '../../../store/queries/role';

/** A row that opens a form. For an auditor it only says what it holds. */
export function RowToForm({ onPress, children }: { onPress(): void; children: ReactNode }) {
  if (!useIsReadOnly()) return <Row onPress={onPress}>{children}</Row>;
  return (
    <Card>
      <Stack gap={3}>{children}</Stack>
    </Card>
  );
}
