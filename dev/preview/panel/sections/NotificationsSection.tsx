import { useState } from 'react';
import {
  control,
  describeControlError,
  getAppWindow,
  usePolling,
} from '../control';
import { Section } from '../Section';

const PERMISSIONS = ['granted', 'undetermined', 'denied'] as const;

function getPhone() {
  return getAppWindow()?.previewControls;
}

async function listNotifications() {
  return getPhone()?.listNotifications();
}

export function NotificationsSection() {
  const { data: notifications } = usePolling(listNotifications);
  const [result, setResult] = useState('');

  function sendPromotion() {
    control
      .sendPromotion()
      .then((count) => `Sent to ${count} who opted in.`, describeControlError)
      .then(setResult);
  }

  return (
    <Section title="The phone’s notifications">
      <ul className="messages">
        {notifications?.map((notification) => (
          <li key={notification.id}>
            <p>{notification.title}</p>
            <div className="row">
              <span>{notification.body}</span>
              <button
                onClick={() => getPhone()?.pressNotification(notification)}
              >
                Tap
              </button>
            </div>
          </li>
        ))}
      </ul>
      <div className="buttons">
        {PERMISSIONS.map((permission) => (
          <button
            key={permission}
            onClick={() => getPhone()?.setNotificationPermission(permission)}
          >
            Permission {permission}
          </button>
        ))}
        <button onClick={sendPromotion}>Send a promotion</button>
      </div>
      {result && <p role="status">{result}</p>}
    </Section>
  );
}
