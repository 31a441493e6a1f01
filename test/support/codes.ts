/** Codes as long as the right ones, each different, and none of them right. A repeated wrong code costs no try. */
export function wrongCodes(count, ...right) {
  const all = Array.from({ length: count + right.length }, (_, index) => String(index).padStart(right[0].length, '0'));
  return all.filter((code) => !right.includes(code)).slice(0, count);
}
