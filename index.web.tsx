import { createRoot } from 'react-dom/client';
import { App } from './src/views/App';

createRoot(document.getElementById('root') as HTMLElement).render(<App />);
