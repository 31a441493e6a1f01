import { useState } from 'react';
import { useHydrantName } from '../../store/admin/hydrants';
import { Reports } from '../staff/ReportsScreen';
import { useOpen } from '../navigation/panels';
import { HydrantFilter } from './parts';

export function AllReportsScreen() {
  const [open, nameOf] = [useOpen(), useHydrantName()];
  const [id, setId] = useState<string>();
  const filter = <HydrantFilter value={id} onChange={setId} />;
  return <Reports open={open} hydrant={{ id, name: id && nameOf(id), filter }} />;
}
