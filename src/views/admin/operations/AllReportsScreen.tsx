import { useState } from 'react';
import { useHydrantName } from '../../../store/queries/admin/hydrants';
import { useOpen } from '../../navigation/panels';
import { Reports } from '../../staff/reports/ReportsScreen';
import { HydrantFilter } from '../shared/hydrantChoices';

export function AllReportsScreen() {
  const open = useOpen();
  const nameOf = useHydrantName();
  const [id, setId] = useState<string>();
  const filter = <HydrantFilter value={id} onChange={setId} />;
  return <Reports open={open} hydrant={{ id, name: id && nameOf(id), filter }} />;
}
