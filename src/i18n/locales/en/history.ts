export const history = {
  emptyTitle: 'No transactions yet',
  emptyMessage: 'Add money to make your first payment.',
  showMore: 'Show earlier transactions',
  types: {
    topup: 'Deposit',
    loan_disbursement: 'Loan received',
    loan_repayment: 'Loan repayment',
    partner_fee: 'Partner fee',
    transfer: 'Transfer',
    request_pay: 'Request',
    airtime: 'Airtime',
    bundle: 'Bundle',
    tax: 'Tax',
    electricity: 'Electricity',
    merchant: 'Merchant payment',
    cashout: 'Cash out',
  },
};
