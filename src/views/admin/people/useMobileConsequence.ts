import type { StaffMember } from '../../../../domain/schemas/admin';
import { readMobileHolders, useStaff } from '../../../store/queries/admin/staff';
import { useKnownMe } from '../../../store/queries/profile';
import { admin } from '../../../utils/strings/admin';
import type { Consequence } from '../shared/submitAsking';

const { residentsMobile, ownMobile } = admin.staff;

/** Whom it would lock out, or let in, to save a member of staff with this mobile. */
export function useMobileConsequence(saved: StaffMember | undefined) {
  const myId = useKnownMe()?.staff?.id;
  const admins = useStaff().data?.filter(({ role, active }) => role === 'admin' && active);

  return async ({ mobile, role, active }: Pick<StaffMember, 'mobile' | 'role' | 'active'>): Promise<Consequence> => {
    const mobileInUse = saved?.active ? saved.mobile : undefined;
    if (!active || mobile === mobileInUse) return undefined;
    const holders = await readMobileHolders(mobile);
    if (holders.mobile === mobileInUse) return undefined;

    const ofOwn = saved && saved.id === myId ? ownMobile.body(holders.mobile, admins?.length === 1) : undefined;
    if (holders.residents.length === 0) return ofOwn ? { ...ownMobile, body: ofOwn } : undefined;
    const ofResidents = residentsMobile.body(holders, residentsMobile.roles[role]);
    return { ...residentsMobile, body: [ofResidents, ofOwn].filter(Boolean).join('\n\n'), isDestructive: true };
  };
}
