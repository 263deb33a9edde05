import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import './preview.css';
import { previewDependencies } from './standIns/previewDependencies';

createRoot(document.getElementById('root') as HTMLElement).render(
  <App dependencies={previewDependencies} />,
);
