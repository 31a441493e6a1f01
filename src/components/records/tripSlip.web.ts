import type { Slip } from './tripSlip';

export const slipAction = 'print';

const STYLE = `
  #slip { display: none }
  @media print {
    html, body { height: auto !important; background: white !important; color-scheme: light }
    body > * { display: none !important }
    body > #slip { display: block !important; color: black; font: 14pt system-ui; overflow-wrap: anywhere }
    #slip dt { margin-top: 8pt; font-size: 10pt }
    #slip dd { margin: 0; font-weight: 600; white-space: pre-line }
  }`;

/** A string that is appended is text, and never markup. */
function element(tag: string, ...children: (Node | string)[]): HTMLElement {
  const made = document.createElement(tag);
  made.append(...children);
  return made;
}

/** Prints the slip in the page's place. */
export function printOrShareSlip({ title, facts, foot }: Slip): void {
  const list = element('dl', ...facts.flatMap(([name, value]) => [element('dt', name), element('dd', value)]));
  const slip = element('section', element('style', STYLE), element('h1', title), list, element('p', foot));
  slip.id = 'slip';
  document.getElementById(slip.id)?.remove();
  document.body.append(slip);
  addEventListener('afterprint', () => slip.remove(), { once: true });
  print();
}
