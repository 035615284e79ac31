import axios from 'axios';
import type { Language } from '../src/api';

export interface SmsMessage {
  to: string;
  text: string;
  sentAt: string;
}

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

interface Login {
  phone: string;
  fullName: string;
  pin: string;
  nationalId: string;
}

export interface SeedAccount extends Login {
  description: string;
}

export interface TestAccount extends Login {
  id: string;
}

export interface AccountOptions {
  balance: number;
  fullName?: string;
  language?: Language;
}

export interface ProviderState {
  outcome: string;
  outcomes: string[];
  samples: { label: string; value: string }[];
}

export interface LoanApplicationRow {
  id: string;
  reference: string;
  borrowerName: string;
  phone: string;
  productName: string;
  amount: number;
  termMonths: number;
  status: 'submitted' | 'under_review';
}

export type LoanDecision =
  | { decision: 'review' }
  | { decision: 'approve'; programCode?: string }
  | { decision: 'reject'; reason: string };

interface ProgramOptions {
  phone: string;
  interestShareBasisPoints: number;
  paysLoanFee: boolean;
}

export interface SampleRequest {
  /** A user's phone number or a merchant code. */
  requester: string;
  payerPhone: string;
  amount: number;
  reason: string;
  isExpired?: boolean;
}

export const ONE_TIME_CODE_PATTERN = /\b\d{6}\b/;

export function findOneTimeCode(text: string): string | undefined {
  return text.match(ONE_TIME_CODE_PATTERN)?.[0];
}

export function findTicketNumber({ subject }: MailMessage): number {
  return Number(subject.match(/\d+/)?.[0]);
}

export type ControlClient = ReturnType<typeof createControlClient>;

/** Calls the dev server's control routes, for the dev panel and the tests. */
export function createControlClient(origin: string) {
  const client = axios.create({ baseURL: `${origin}/dev`, proxy: false });

  async function get<Result>(path: string, params?: object) {
    return (await client.get<Result>(path, { params })).data;
  }

  return {
    listSms: (to?: string) => get<SmsMessage[]>('/sms', { to }),
    listMail: () => get<MailMessage[]>('/mail'),
    listAccounts: () => get<SeedAccount[]>('/accounts'),
    getProvider: () => get<ProviderState>('/provider'),
    listLoanApplications: () => get<LoanApplicationRow[]>('/loans'),
    listProgramCodes: () => get<string[]>('/programs'),
    getRefusedKinds: () => get<{ kinds: string[] }>('/provider/refusals'),
    getClock: () => get<{ now: string }>('/clock'),

    async createAccount(options: AccountOptions) {
      return (await client.post<TestAccount>('/accounts', options)).data;
    },
    async createRequest(request: SampleRequest) {
      await client.post('/requests', request);
    },
    /** Applies to `account` alone if it is given, and otherwise to every payment. */
    async setProviderOutcome(outcome: string, account?: string) {
      await client.put('/provider', { outcome, account });
    },
    /** Refuses every provider operation of these kinds: collection, vending, payout. */
    async setRefusedKinds(kinds: string[]) {
      await client.put('/provider/refusals', { kinds });
    },
    /** Finishes the payments that the outcome `stay_pending` holds. */
    async releasePayments(outcome?: string) {
      await client.post('/provider/releases', { outcome });
    },
    async decideLoan(id: string, decision: LoanDecision) {
      await client.post('/loan-decisions', { id, ...decision });
    },
    /** Makes an account a partner, and returns the code of its program. */
    async createProgram(options: ProgramOptions) {
      const response = await client.post<{ programCode: string }>(
        '/programs',
        options
      );
      return response.data.programCode;
    },
    async answerTicket(number: number, text: string) {
      await client.post('/ticket-replies', { number, text });
    },
    async closeTicket(number: number) {
      await client.post('/ticket-closures', { number });
    },
    /** Returns the count of users who receive the sample promotion. */
    async sendPromotion() {
      const response = await client.post<{ recipientCount: number }>(
        '/promotions'
      );
      return response.data.recipientCount;
    },
    async reversePayment(reference: string) {
      await client.post('/reversals', { reference });
    },
    /** Advances the server's clock, and runs its scheduled jobs. */
    async advanceClock(seconds: number) {
      await client.post('/clock', { seconds });
    },
  };
}
