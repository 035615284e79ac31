import { control, usePolling } from '../control';
import { CopyButton } from '../CopyButton';
import { Section } from '../Section';

export function AccountsSection() {
  const { data: accounts } = usePolling(control.listAccounts);

  return (
    <Section title="Test logins" isLoading={!accounts}>
      <p>
        Choose Sign in, then paste a number and its code from the SMS log. Click
        a value to copy it.
      </p>
      <ul>
        {accounts?.map((account) => (
          <li key={account.phone}>
            <strong>{account.fullName}</strong>
            <p>{account.description}</p>
            <div className="buttons">
              <CopyButton value={account.phone} />
              <span>
                PIN <CopyButton value={account.pin} />
              </span>
              <span>
                ID <CopyButton value={account.nationalId} />
              </span>
            </div>
          </li>
        ))}
      </ul>
    </Section>
  );
}
