import { useState } from 'react';
import { createBusinessClient } from '../../../businessClient';
import { usePolling } from '../control';
import { CopyButton } from '../CopyButton';
import { Section } from '../Section';

const client = createBusinessClient(window.location.origin);

function RedemptionForm({ apiKey }: { apiKey: string }) {
  const [phone, setPhone] = useState('0780000123');
  const [code, setCode] = useState('');
  const [result, setResult] = useState('');

  async function redeemCashOut() {
    const { amount, message = '' } = await client.redeemCashOut(
      apiKey,
      phone,
      code
    );
    setResult(amount ? `Hand over ${amount} RWF.` : message);
  }

  return (
    <div className="buttons">
      <input
        aria-label="Customer’s phone"
        size={11}
        value={phone}
        onChange={(event) => setPhone(event.target.value)}
      />
      <input
        aria-label="Withdrawal code"
        placeholder="Code"
        size={7}
        value={code}
        onChange={(event) => setCode(event.target.value)}
      />
      <button onClick={redeemCashOut}>Redeem</button>
      <output>{result}</output>
    </div>
  );
}

export function BusinessesSection() {
  const { data: businesses } = usePolling(client.listBusinesses);

  return (
    <Section title="Merchants and agents" isLoading={!businesses}>
      <ul>
        {businesses?.map(({ kind, code, name, apiKey }) => (
          <li key={apiKey}>
            <strong>{name}</strong>
            <div className="buttons">
              <span>
                {kind} <CopyButton value={code} />
              </span>
              <span>
                API key <CopyButton value={apiKey} />
              </span>
            </div>
            {kind === 'agent' && <RedemptionForm apiKey={apiKey} />}
          </li>
        ))}
      </ul>
    </Section>
  );
}
