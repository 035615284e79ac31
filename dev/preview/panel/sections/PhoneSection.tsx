import { useState } from 'react';
import {
  FONT_SCALE_KEY,
  getFontScale,
  NETWORK_OFF_KEY,
} from '../../previewControls';
import { getAppWindow } from '../control';
import { Section } from '../Section';

const APP_LOCK_SECONDS = 5 * 60;
const FONT_SCALES = [1, 1.3, 2];

function restartApp() {
  getAppWindow()?.location.reload();
}

function reinstallApp() {
  localStorage.clear();
  restartApp();
}

function triggerAppLock() {
  getAppWindow()?.previewControls?.simulateBackground(APP_LOCK_SECONDS);
}

export function PhoneSection() {
  const [isConnected, setIsConnected] = useState(
    () => sessionStorage.getItem(NETWORK_OFF_KEY) !== 'true'
  );

  const [fontScale, setFontScale] = useState(getFontScale);

  function changeFontScale(scale: number) {
    sessionStorage.setItem(FONT_SCALE_KEY, String(scale));
    setFontScale(scale);
    restartApp();
  }

  function toggleNetwork() {
    getAppWindow()?.previewControls?.setNetworkConnected(!isConnected);
    setIsConnected(!isConnected);
  }

  return (
    <Section title="Phone">
      <div className="buttons">
        <button aria-pressed={isConnected} onClick={toggleNetwork}>
          Network {isConnected ? 'on' : 'off'}
        </button>
        <button onClick={triggerAppLock}>Background for 5 minutes</button>
        <button onClick={restartApp}>Restart app</button>
        <button onClick={reinstallApp}>Reinstall app</button>
        {FONT_SCALES.map((scale) => (
          <button
            key={scale}
            aria-pressed={scale === fontScale}
            onClick={() => changeFontScale(scale)}
          >
            Font ×{scale}
          </button>
        ))}
      </div>
    </Section>
  );
}
