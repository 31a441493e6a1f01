// All that a browser downloads for Urdu: its strings and its font.
import regular from '@fontsource/noto-naskh-arabic/files/noto-naskh-arabic-arabic-400-normal.woff2';
import bold from '@fontsource/noto-naskh-arabic/files/noto-naskh-arabic-arabic-700-normal.woff2';

export { ur } from '../../utils/strings/ur';

// Latin letters and digits stay in the system's font, beside which Naskh looks small.
const face = { display: 'swap', unicodeRange: 'U+0600-06FF, U+0750-077F, U+FB50-FEFC', sizeAdjust: '110%' } as const;
document.fonts.add(new FontFace('Naskh', `url(${regular})`, { ...face, weight: '400' }));
document.fonts.add(new FontFace('Naskh', `url(${bold})`, { ...face, weight: '600 700' }));

// On a first visit these arrive before the service worker that would have kept them.
navigator.serviceWorker?.ready
  .then(async () => (await caches.open('urdu')).addAll([import.meta.url, regular, bold]))
  .catch(() => {});
