import { control, usePolling } from '../control';
import { Section } from '../Section';

const scenarios = [
  { label: 'Deliver', kinds: [] },
  { label: 'Refuse delivery, then refund', kinds: ['vending'] },
  { label: 'Refuse delivery and refund', kinds: ['vending', 'payout'] },
];

export function GuestSection() {
  const { data: refused, refresh } = usePolling(control.getRefusedKinds);

  return (
    <Section title="Guest purchases" isLoading={!refused}>
      <p>
        What happens after the payer approves. A refusal also applies to account
        holders. A refused refund is retried after 10 minutes.
      </p>
      <div className="buttons">
        {scenarios.map(({ label, kinds }) => (
          <button
            key={label}
            aria-pressed={kinds.join() === refused?.kinds.join()}
            onClick={() => control.setRefusedKinds(kinds).then(refresh)}
          >
            {label}
          </button>
        ))}
      </div>
    </Section>
  );
}
