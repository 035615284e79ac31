import { useState } from 'react';
import { control, describeControlError } from '../control';
import { Section } from '../Section';

const ERIC_PHONE = '0730000456';
const SAMPLES = [
  {
    label: 'From Eric',
    request: { requester: ERIC_PHONE, amount: 1_500, reason: 'Moto fare' },
  },
  {
    label: 'From a merchant',
    request: { requester: '012345', amount: 4_200, reason: 'Order 1043' },
  },
  {
    label: 'Already expired',
    request: {
      requester: ERIC_PHONE,
      amount: 800,
      reason: 'Tea',
      isExpired: true,
    },
  },
];

export function RequestsSection() {
  const [payerPhone, setPayerPhone] = useState('0780 000 123');
  const [result, setResult] = useState('');

  async function sendRequest({ request }: (typeof SAMPLES)[number]) {
    try {
      await control.createRequest({ ...request, payerPhone });
      setResult(`Asked ${payerPhone} for ${request.amount} RWF.`);
    } catch (error) {
      setResult(describeControlError(error));
    }
  }

  return (
    <Section title="Payment requests">
      <label>
        Ask this number{' '}
        <input
          type="tel"
          value={payerPhone}
          onChange={(event) => setPayerPhone(event.target.value)}
        />
      </label>
      <div className="buttons">
        {SAMPLES.map((sample) => (
          <button key={sample.label} onClick={() => sendRequest(sample)}>
            {sample.label}
          </button>
        ))}
      </div>
      {result && <p role="status">{result}</p>}
    </Section>
  );
}
