import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/controls/Button';
import { useIsAdmin, useIsReadOnly } from '../../../store/queries/role';
import type { KnownRequest } from '../../../utils/format/timeline';
import { staffText } from '../../../utils/strings/staff';

/** Opens the page on which an admin rules on a trip. An auditor reads it too. */
export function RulingButton({ request: { id, actions, ruling, closeReason } }: { request: KnownRequest }) {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const isAuditor = useIsReadOnly();
  const mayRule = actions.includes('rule');
  const hasEvidence = (isAdmin || isAuditor) && (ruling !== null || closeReason === 'disputed');
  if (!mayRule && !hasEvidence) return null;
  const label = mayRule ? staffText.trip.rule : staffText.trip.evidence;
  return <Button kind="secondary" label={label} onPress={() => navigation.navigate('Rule', { id })} />;
}
