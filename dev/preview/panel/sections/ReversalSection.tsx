import { useState } from 'react';
import { control, describeControlError } from '../control';
import { Section } from '../Section';

export function ReversalSection() {
  const [reference, setReference] = useState('');
  const [result, setResult] = useState('');

  function reversePayment() {
    control
      .reversePayment(reference)
      .then(() => `Reversed ${reference}.`, describeControlError)
      .then(setResult);
  }

  return (
    <Section title="Reversal">
      <label>
        Reference on the receipt{' '}
        <input
          value={reference}
          onChange={(event) => setReference(event.target.value)}
        />
      </label>
      <div className="buttons">
        <button onClick={reversePayment}>Reverse</button>
      </div>
      {result && <p role="status">{result}</p>}
    </Section>
  );
}
