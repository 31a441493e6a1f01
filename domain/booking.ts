/** What a city measures its tankers in. */
export const units = ['gallons', 'litres'] as const;
export type Unit = (typeof units)[number];

export const slots = ['morning', 'afternoon', 'evening'] as const;
export type Slot = (typeof slots)[number];

/** Hours of the day in the city's time zone. */
export const slotHours: Record<Slot, { from: number; to: number }> = {
  morning: { from: 6, to: 12 },
  afternoon: { from: 12, to: 17 },
  evening: { from: 17, to: 22 },
};
