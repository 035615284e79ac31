import type { CameraPermission } from '../../../../src/services';
import { sampleCodes } from '../../../sampleCodes';
import { getAppWindow } from '../control';
import { Section } from '../Section';

const PERMISSIONS: CameraPermission[] = [
  'granted',
  'denied',
  'blocked',
  'unavailable',
];

const SAMPLES = [
  { label: 'Merchant, any amount', text: sampleCodes.openAmount },
  { label: 'Merchant, 2,500 RWF', text: sampleCodes.fixedAmount },
  { label: 'Eric’s own code', text: sampleCodes.user },
  { label: 'Unknown merchant', text: sampleCodes.unknownMerchant },
  { label: 'Another network', text: sampleCodes.otherNetwork },
  { label: 'Web address', text: sampleCodes.url },
];

export function CameraSection() {
  const getControls = () => getAppWindow()?.previewControls;

  return (
    <Section title="Camera">
      <p>Open Scan, then show the camera a QR code:</p>
      <div className="buttons">
        {SAMPLES.map(({ label, text }) => (
          <button key={label} onClick={() => getControls()?.showQrCode(text)}>
            {label}
          </button>
        ))}
      </div>
      <p>The answer to the next permission request:</p>
      <div className="buttons">
        {PERMISSIONS.map((permission) => (
          <button
            key={permission}
            onClick={() => getControls()?.setCameraPermission(permission)}
          >
            {permission}
          </button>
        ))}
      </div>
    </Section>
  );
}
