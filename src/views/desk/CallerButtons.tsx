import { Button } from '../../components/controls/Button';
import { Wrap } from '../../components/layout/containers';
import { useClaimCount } from '../../store/queries/consumers';
import { staffText } from '../../utils/strings/staff';
import { useOpen } from '../navigation/panels';

export function CallerButtons({ kind }: { kind: 'secondary' | 'onBand' }) {
  const open = useOpen();
  const claims = useClaimCount();
  return (
    <Wrap>
      <Button grow kind={kind} icon="phone" label={staffText.callers.title} onPress={() => open('Consumers')} />
      {claims && <Button kind={kind} label={staffText.claims.counted(claims)} onPress={() => open('Claims')} />}
    </Wrap>
  );
}
