// This file and the store arrive well before React and the screens, and make the first calls in the meantime.
import type { ComponentType } from 'react';
import { readAhead, restoreApp } from './src/store/session/start';

async function show(loading: Promise<ComponentType>): Promise<void> {
  const [{ createRoot }, Root] = await Promise.all([import('react-dom/client'), loading]);
  createRoot(document.getElementById('root') as HTMLElement).render(<Root />);
}

/** A driver's page is an app of its own: it loads none of the other screens, and never reads a stored session. */
const startTrip = (): Promise<void> =>
  show(import('./src/views/driver/DriverApp.web').then(({ DriverApp }) => DriverApp));

async function startApp(): Promise<void> {
  const restored = restoreApp();
  const shown = show(Promise.all([import('./src/views/App'), restored]).then(([{ App }]) => App));
  async function fetchScreens(): Promise<unknown> {
    const me = await restored.then(readAhead);
    if (me?.role === 'admin' || me?.role === 'auditor') return import('./src/views/admin/AdminRoot');
    if (me?.role === 'staff') return import('./src/views/desk/DeskRoot');
    if (me?.role === 'agent') return import('./src/views/agent/AgentRoot');
    // Home needs none of them, so they wait for it.
    if (me?.consumer) await shown;
    return import('./src/views/resident/residentScreens');
  }
  // What fails here is asked for again by the screen that needs it.
  await Promise.all([shown, fetchScreens().catch(() => {})]);
}

const base = import.meta.env.BASE_URL;
(location.pathname.startsWith(`${base}trip/`) ? startTrip() : startApp()).then(
  // Last, so that what it fetches does not hold up the first screen.
  () => navigator.serviceWorker?.register(`${base}sw.js`).catch(() => {}),
  () => document.getElementById('failed')?.removeAttribute('hidden'),
);
