import type { Notification } from '../../../api';
import { createOpenAction, isShownByRoute } from './subjectRoutes';

const received: Notification = {
  id: 'notification-1',
  category: 'transactions',
  title: 'Money received',
  body: '500 RWF',
  subject: { type: 'transaction', id: 'transaction-1' },
  isRead: false,
  createdAt: '2027-01-10T07:00:00Z',
};

it.each([
  ['Result', { transactionId: 'transaction-1' }, true],
  ['Result', { transactionId: 'transaction-2' }, false],
  ['Inbox', undefined, true],
  ['Requests', undefined, false],
  ['Confirm', undefined, false],
  ['Home', undefined, false],
])('%s with %j shows money received: %s', (name, params, expected) => {
  expect(isShownByRoute(received, { name, params })).toBe(expected);
});

it('Confirm shows the result of the user’s own payment', () => {
  const ownPayment = { ...received, isRead: true };

  expect(isShownByRoute(ownPayment, { name: 'Confirm' })).toBe(true);
});

it.each([
  ['transaction', 'Result', { transactionId: 'id' }],
  ['loan', 'Loan', { loanId: 'id' }],
  ['request', 'Request', { requestId: 'id' }],
  ['ticket', 'Ticket', { ticketId: 'id' }],
] as const)('a %s opens %s', (type, name, params) => {
  expect(createOpenAction({ type, id: 'id' })).toMatchObject({
    payload: { name, params },
  });
});

it('a notification without a subject opens the inbox', () => {
  expect(createOpenAction(undefined)).toMatchObject({
    payload: { name: 'Inbox' },
  });
});
