import { hasUrdu, inTypedOrder } from '../../../domain/textOrder';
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
    #slip[dir='rtl'] * { text-align: right }
    #slip[dir='ltr'] * { text-align: left }
  }`;

/** A string that is appended is text, and never markup. */
function element(tag: string, ...children: (Node | string)[]): HTMLElement {
  const made = document.createElement(tag);
  made.append(...children);
  return made;
}

/** Each line runs in its own direction, so an English address on an Urdu slip reads as it was typed. */
const line = (tag: string, text: string): HTMLElement =>
  Object.assign(element(tag, inTypedOrder(text)), { dir: hasUrdu(text) ? 'rtl' : 'ltr' });

/** Prints the slip in the page's place. */
export function printOrShareSlip({ direction, title, facts, foot }: Slip): void {
  const list = element('dl', ...facts.flatMap(([name, value]) => [line('dt', name), line('dd', value)]));
  const slip = element('section', element('style', STYLE), line('h1', title), list, line('p', foot));
  slip.id = 'slip';
  slip.dir = direction;
  document.getElementById(slip.id)?.remove();
  document.body.append(slip);
  addEventListener('afterprint', () => slip.remove(), { once: true });
  print();
}
