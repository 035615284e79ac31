import { isAxiosError } from 'axios';
import { useState } from 'react';
import type { LoanDecision } from '../../../controlClient';
import { control, usePolling } from '../control';
import { Section } from '../Section';

export function LoansSection() {
  const { data: applications, refresh } = usePolling(
    control.listLoanApplications
  );
  const { data: programCodes } = usePolling(control.listProgramCodes);
  const [programCode, setProgramCode] = useState('');
  const [reason, setReason] = useState('Your wallet history is too short.');
  const [errorMessage, setErrorMessage] = useState<string>();

  async function decideLoan(id: string, decision: LoanDecision) {
    setErrorMessage(undefined);
    try {
      await control.decideLoan(id, decision);
    } catch (error) {
      const body: unknown = isAxiosError(error) && error.response?.data;
      setErrorMessage(body ? JSON.stringify(body) : String(error));
    }
    await refresh();
  }

  return (
    <Section title="Loan applications" isLoading={!applications}>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      {applications?.length === 0 ? (
        <p>None is waiting. Apply from the app’s Loans tab.</p>
      ) : (
        <>
          <label>
            Sponsor of an approval
            <select
              value={programCode}
              onChange={(event) => setProgramCode(event.target.value)}
            >
              <option value="">No sponsor</option>
              {programCodes?.map((code) => (
                <option key={code}>{code}</option>
              ))}
            </select>
          </label>
          <label>
            Reason of a rejection
            <input
              value={reason}
              onChange={(event) => setReason(event.target.value)}
            />
          </label>
        </>
      )}
      <ul>
        {applications?.map(({ id, ...application }) => (
          <li key={id}>
            <strong>{application.borrowerName}</strong>
            <p>
              {application.productName} {application.reference}:{' '}
              {application.amount.toLocaleString('en')} RWF over{' '}
              {application.termMonths} months
            </p>
            <div className="buttons">
              {application.status === 'submitted' && (
                <button onClick={() => decideLoan(id, { decision: 'review' })}>
                  Start review
                </button>
              )}
              <button
                onClick={() =>
                  decideLoan(id, { decision: 'approve', programCode })
                }
              >
                Approve
              </button>
              <button
                onClick={() => decideLoan(id, { decision: 'reject', reason })}
              >
                Reject
              </button>
            </div>
          </li>
        ))}
      </ul>
    </Section>
  );
}
