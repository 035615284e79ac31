import type {
  Loan,
  LoanKeyFacts,
  LoanOverview,
  LoanProduct,
} from '../../src/api';

export const personalProduct: LoanProduct = {
  id: 'personal',
  name: {
    en: 'Personal loan',
    fr: 'Prêt personnel',
    rw: 'Inguzanyo y’umuntu ku giti cye',
  },
  isBusiness: false,
  minAmount: 10_000,
  maxAmount: 500_000,
  termsMonths: [6, 12],
  monthlyRateBasisPoints: 200,
  feeBasisPoints: 200,
};

export const keyFacts: LoanKeyFacts = {
  amount: 120_000,
  termMonths: 6,
  monthlyRateBasisPoints: 200,
  fee: 2_400,
  receivedAmount: 117_600,
  installmentAmount: 22_400,
  lastInstallmentAmount: 22_400,
  totalInterest: 14_400,
  totalAmount: 134_400,
  aprBasisPoints: 4_745,
};

const createdAt = '2027-01-05T08:12:00Z';

/** Its first installment is paid, and its second is late and partly paid. */
export const lateLoan: Loan = {
  productId: personalProduct.id,
  summary: {
    id: 'loan',
    reference: 'LN-7K2M-94QD',
    productName: personalProduct.name,
    status: 'disbursed',
    amount: 120_000,
    termMonths: 6,
    totalAmount: 134_400,
    outstandingAmount: 102_000,
    paidInstallmentCount: 1,
    nextDue: {
      amount: 12_400,
      number: 2,
      dueDate: '2027-03-05',
      daysUntilDue: -3,
      isLate: true,
    },
    createdAt,
  },
  keyFacts,
  purpose: 'School fees',
  timeline: [
    { status: 'submitted', at: createdAt },
    { status: 'approved', at: createdAt },
    { status: 'disbursed', at: createdAt },
  ],
  installments: Array.from({ length: 6 }, (_, index) => ({
    number: index + 1,
    dueDate: `2027-0${index + 2}-05`,
    principal: 20_000,
    interest: 2_400,
    amount: 22_400,
    paidAmount: [22_400, 10_000][index] ?? 0,
    status: (['paid', 'late'] as const)[index] ?? 'due',
  })),
  dueDayOfMonth: 5,
  standingOrder: {
    amount: 22_400,
    dayOfMonth: 5,
    isActive: true,
    isRetrying: false,
    nextRunAt: '2027-04-05T04:00:00Z',
    lastRun: {
      result: 'insufficient_balance',
      amount: 22_400,
      at: '2027-03-05T04:00:00Z',
    },
  },
};

export const loanOverview: LoanOverview = {
  products: [personalProduct],
  applications: [],
  activeLoans: [lateLoan.summary],
  closedLoans: [],
};
