import { findOneTimeCode } from '../../../controlClient';
import { control, formatKigaliTime, usePolling } from '../control';
import { CopyButton } from '../CopyButton';
import { Section } from '../Section';

export function SmsSection() {
  const { data: messages } = usePolling(control.listSms);

  return (
    <Section title="SMS log" isLoading={!messages}>
      {messages?.length === 0 && <p>Sign-up codes and tokens appear here.</p>}
      <ul>
        {messages?.map(({ to, text, sentAt }, index) => {
          const code = findOneTimeCode(text);
          return (
            <li key={messages.length - index}>
              <p>
                {to} · {formatKigaliTime(sentAt)}
              </p>
              <div className="row">
                <span>{text}</span>
                {code && <CopyButton value={code} />}
              </div>
            </li>
          );
        })}
      </ul>
    </Section>
  );
}
