import { createRoot } from 'react-dom/client';
import { App } from '../../../src/App';
import './app.css';
import { PreviewBridge } from './PreviewBridge';
import { createPreviewServices } from './previewServices';

const config = { apiUrl: window.location.origin };
const services = createPreviewServices(config);

createRoot(document.getElementById('root')!).render(
  <App services={services} config={config}>
    <PreviewBridge services={services} />
  </App>
);
