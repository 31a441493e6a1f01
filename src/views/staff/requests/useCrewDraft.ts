import { useState } from 'react';
import type { CrewInput } from '../../../../domain/schemas/request';
import type { KnownRequest } from '../../../utils/format/timeline';

/** The clerk's unsaved choice of tanker or driver. It holds only for the version on which it was made. */
export function useCrewDraft({ version, tankerId, driverId, closedAt }: KnownRequest) {
  const [made, setMade] = useState<CrewInput>();
  const saved = { tankerId: tankerId ?? undefined, driverId: driverId ?? undefined };
  const picked = made?.version === version ? made : undefined;
  const differs = (made?.tankerId ?? tankerId) !== tankerId || (made?.driverId ?? driverId) !== driverId;
  const wasOvertaken = picked === undefined && differs && closedAt === null;
  return {
    crew: { ...saved, ...picked },
    isOpen: picked !== undefined,
    isUnsaved: picked !== undefined && differs,
    wasOvertaken,
    /** What to send with the crew. A tap that was meant for an overtaken choice is refused, and sends no other crew. */
    version: wasOvertaken ? made?.version : version,
    choose: (choice: CrewInput): void => setMade({ ...picked, ...choice, version }),
    drop: (): void => setMade(undefined),
  };
}
