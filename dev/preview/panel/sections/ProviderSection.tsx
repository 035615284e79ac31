import { control, usePolling } from '../control';
import { CopyButton } from '../CopyButton';
import { Section } from '../Section';

export function ProviderSection() {
  const { data: provider, refresh } = usePolling(control.getProvider);

  return (
    <Section title="Provider" isLoading={!provider}>
      <p>Outcome of the next payments</p>
      <div className="buttons">
        {provider?.outcomes.map((outcome) => (
          <button
            key={outcome}
            aria-pressed={outcome === provider.outcome}
            onClick={() => control.setProviderOutcome(outcome).then(refresh)}
          >
            {outcome.replaceAll('_', ' ')}
          </button>
        ))}
      </div>
      <button onClick={() => control.releasePayments()}>
        Finish payments that stay pending
      </button>
      <ul>
        {provider?.samples.map(({ label, value }) => (
          <li key={label} className="row">
            <span>{label}</span>
            <CopyButton value={value} />
          </li>
        ))}
      </ul>
    </Section>
  );
}
