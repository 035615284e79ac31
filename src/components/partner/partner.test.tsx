import { screen } from '@testing-library/react-native';
import { createHome, pressButton, testUser } from '../../../dev/testing';
import { createTransaction } from '../../../dev/testing/createTransaction';
import {
  loanOverview,
  personalProduct,
} from '../../../dev/testing/loanFixtures';
import { createPaymentServices, renderApp } from '../../../dev/testing/payment';
import type { PartnerDashboard, SponsoredLoan } from '../../api';

const SPONSORED_LOANS = 'GET /v1/sponsored-loans';
const partner = { ...testUser, isPartner: true };

const loan: SponsoredLoan = {
  reference: 'LN-1',
  borrowerInitials: 'KM',
  productName: personalProduct.name,
  status: 'disbursed',
  isLate: false,
  amount: 120_000,
  outstandingAmount: 134_400,
  disbursedAt: '2027-01-05T08:12:00Z',
};

const dashboard: PartnerDashboard = {
  loanCount: 2,
  activeLoanCount: 2,
  lateLoanCount: 0,
  disbursedAmount: 240_000,
  outstandingAmount: 268_800,
  totalFees: { earnedAmount: 0, paidOutAmount: 0, paidAmount: 0 },
  months: [],
  nextPayoutDate: '2027-02-01',
  loans: { items: [loan], nextCursor: 'second' },
};

const payout = createTransaction({
  type: 'partner_fee',
  direction: 'in',
  counterparty: '2026-12',
});

async function openHome() {
  const services = createPaymentServices();
  const { fakeApi } = services;
  fakeApi.setResponse('GET /v1/home', {
    ...createHome(0),
    user: partner,
    recentTransactions: [payout],
  });
  fakeApi.setResponse(`GET /v1/transactions/${payout.id}`, payout);
  fakeApi.setResponse('GET /v1/loan-overview', loanOverview);
  fakeApi.setResponse('GET /v1/partner-dashboard', dashboard);
  await renderApp(services, partner);
  return fakeApi;
}

test('loads the page that follows the dashboard’s loans', async () => {
  const fakeApi = await openHome();
  fakeApi.setResponse(SPONSORED_LOANS, {
    items: [{ ...loan, reference: 'LN-2' }],
  });
  await pressButton('Loans');
  await pressButton(/Partner dashboard/);

  await pressButton('Show more');

  expect(await screen.findByText('LN-2')).toBeOnTheScreen();
  expect(fakeApi.getRequests(SPONSORED_LOANS)).toMatchObject([
    { params: { cursor: 'second' } },
  ]);
});

test('names a payout by its month, as money received', async () => {
  await openHome();

  await pressButton(/December 2026/);

  expect(await screen.findByText(/earnings received/)).toBeOnTheScreen();
});
