/** Far more than any real file, and far less than overflows the stack of code that walks it. */
const MOST_DEPTH = 64;
/** Parsed, `{}` or `[]` takes twenty times its bytes. These allow 50,000 features, and 20 MB of the shortest points. */
const MOST_OBJECTS = 150_000;
const MOST_ARRAYS = 2_000_000;
const MOST_COMMAS = 5_000_000;

/** What a JSON text has too much of to be parsed and walked safely, if anything. It need not be valid JSON. */
export function excessIn(json: string): 'depth' | 'items' | undefined {
  let depth = 0;
  let objects = 0;
  let arrays = 0;
  let commas = 0;
  let isInString = false;
  for (let at = 0; at < json.length; at++) {
    const character = json[at];
    if (character === '"') isInString = !isInString;
    else if (character === '\\') at++;
    else if (isInString) continue;
    else if (character === ',' && ++commas > MOST_COMMAS) return 'items';
    else if (character === '}' || character === ']') depth--;
    else if (character === '{' || character === '[') {
      if (++depth > MOST_DEPTH) return 'depth';
      if (character === '{' ? ++objects > MOST_OBJECTS : ++arrays > MOST_ARRAYS) return 'items';
    }
  }
  return undefined;
}
