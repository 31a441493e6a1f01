import { createRoot } from 'react-dom/client';

const root = createRoot(document.getElementById('root') as HTMLElement);

// A driver's page is an app of its own: it loads none of the other screens, and never reads a stored session.
if (location.pathname.startsWith(`${import.meta.env.BASE_URL}trip/`)) {
  void import('./src/views/driver/DriverApp.web').then(({ DriverApp }) => root.render(<DriverApp />));
} else {
  void import('./src/views/App').then(({ App }) => root.render(<App />));
}
