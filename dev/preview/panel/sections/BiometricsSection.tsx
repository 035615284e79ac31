import type { BiometricSensor } from '../../../../src/services';
import { getAppWindow } from '../control';
import { Section } from '../Section';

const sensorLabels: Record<BiometricSensor, string> = {
  fingerprint: 'Fingerprint',
  face: 'Face',
  notEnrolled: 'Not enrolled',
  unavailable: 'No sensor',
};

function getControls() {
  return getAppWindow()?.previewControls;
}

export function BiometricsSection() {
  return (
    <Section title="Biometrics">
      <p>The phone’s sensor:</p>
      <div className="buttons">
        {Object.entries(sensorLabels).map(([sensor, label]) => (
          <button
            key={sensor}
            onClick={() =>
              getControls()?.setBiometricSensor(sensor as BiometricSensor)
            }
          >
            {label}
          </button>
        ))}
      </div>
      <p>What its owner does:</p>
      <div className="buttons">
        <button onClick={() => getControls()?.setBiometricPromptRefused(false)}>
          Accept prompts
        </button>
        <button onClick={() => getControls()?.setBiometricPromptRefused(true)}>
          Cancel prompts
        </button>
        <button onClick={() => getControls()?.enrollFingerprint()}>
          Enroll a new fingerprint
        </button>
      </div>
    </Section>
  );
}
