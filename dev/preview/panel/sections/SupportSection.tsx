import { useState } from 'react';
import { findTicketNumber } from '../../../controlClient';
import { control, describeControlError, usePolling } from '../control';
import { Section } from '../Section';

export function SupportSection() {
  const { data: messages } = usePolling(control.listMail);
  const [text, setText] = useState('Thank you. We have fixed it.');
  const [result, setResult] = useState('');

  function showResult(request: Promise<void>, success: string) {
    request.then(() => success, describeControlError).then(setResult);
  }

  return (
    <Section title="Support’s mail" isLoading={!messages}>
      {messages?.length === 0 && <p>Contact us messages appear here.</p>}
      <ul className="messages">
        {messages?.map((message, index) => {
          const number = findTicketNumber(message);
          return (
            <li key={messages.length - index}>
              <p>{message.subject}</p>
              <span className="mail">{message.text}</span>
              <div className="buttons">
                <button
                  onClick={() =>
                    showResult(control.answerTicket(number, text), 'Replied.')
                  }
                >
                  Reply
                </button>
                <button
                  onClick={() =>
                    showResult(control.closeTicket(number), 'Closed.')
                  }
                >
                  Close ticket
                </button>
              </div>
            </li>
          );
        })}
      </ul>
      <label>
        Reply text{' '}
        <input value={text} onChange={(event) => setText(event.target.value)} />
      </label>
      {result && <p role="status">{result}</p>}
    </Section>
  );
}
