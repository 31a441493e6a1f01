import type { Demand } from '../../../domain/schemas/report';
import { Chip } from '../../components/feedback/Chip';
import { formatHours } from '../../utils/format/reports';
import { staffText } from '../../utils/strings/staff';

/** The demand that the queue does not hold. It shows only while somebody waits. */
export function WaitlistSummary({ waiting, longestWaitHours }: Demand) {
  return (
    waiting > 0 && (
      <Chip
        tone="waiting"
        label={staffText.queue.waitlist(waiting, formatHours(longestWaitHours ?? 0).toLowerCase())}
      />
    )
  );
}
