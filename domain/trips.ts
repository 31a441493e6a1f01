export const tripOutcomes = ['delivered', 'failed', 'recalled'] as const;
export type TripOutcome = (typeof tripOutcomes)[number];

/** What a driver or a clerk can report. */
export const failCauses = ['nobody_home', 'no_access', 'refused', 'breakdown'] as const;
export type FailCause = (typeof failCauses)[number];

/** `not_received` is the consumer's word on a trip that was never marked delivered. */
export const tripCauses = [...failCauses, 'not_received'] as const;
export type TripCause = (typeof tripCauses)[number];

export const rulings = ['stands', 'void'] as const;
export type Ruling = (typeof rulings)[number];

export const flagKinds = [
  'out_of_turn',
  'unproven',
  'too_fast',
  'own_mobile',
  'undone',
  'out_long',
  'code_locked',
  'own_dispute',
  'far_away',
] as const;
export type FlagKind = (typeof flagKinds)[number];
