import { useState } from 'react';

/** Each choice starts at the likeliest answer, so that booking is one more tap. From then on only the user changes it. */
export function useChoice<T>(likeliest: T | undefined): [T | undefined, (value: T | undefined) => void] {
  const [chosen, choose] = useState(likeliest);
  if (chosen === undefined && likeliest !== undefined) choose(likeliest);
  return [chosen, choose];
}
