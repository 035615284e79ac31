import { createRoot } from 'react-dom/client';
import { DevPanel } from './DevPanel';
import './panel.css';

createRoot(document.getElementById('root')!).render(
  <main className="preview">
    <div className="phone">
      <iframe id="app" title="Agaseke" src="/app.html" />
    </div>
    <DevPanel />
  </main>
);
