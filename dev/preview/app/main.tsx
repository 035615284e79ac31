import { createRoot } from 'react-dom/client';
import { App } from '../../../src/App';
import { getFontScale } from '../previewControls';
import './app.css';
import { PreviewBridge } from './PreviewBridge';
import { createPreviewServices } from './previewServices';
import { simulateFontScale } from './simulateFontScale';

const config = { apiUrl: window.location.origin };
const services = createPreviewServices(config);

simulateFontScale(getFontScale());

createRoot(document.getElementById('root')!).render(
  <App services={services} config={config}>
    <PreviewBridge services={services} />
  </App>
);
