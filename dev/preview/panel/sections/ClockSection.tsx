import { control, formatKigaliTime, usePolling } from '../control';
import { Section } from '../Section';

const STEPS = [
  { label: '2 minutes', seconds: 120 },
  { label: '30 minutes', seconds: 1_800 },
  { label: '1 day', seconds: 86_400 },
  { label: '7 days', seconds: 7 * 86_400 },
];

export function ClockSection() {
  const { data: clock, refresh } = usePolling(control.getClock);

  return (
    <Section title="Server clock" isLoading={!clock}>
      <strong>{clock && formatKigaliTime(clock.now)} in Kigali</strong>
      <div className="buttons">
        {STEPS.map(({ label, seconds }) => (
          <button
            key={seconds}
            onClick={() => control.advanceClock(seconds).then(refresh)}
          >
            + {label}
          </button>
        ))}
      </div>
      <p>Scheduled jobs run at once. The phone keeps the real date.</p>
    </Section>
  );
}
