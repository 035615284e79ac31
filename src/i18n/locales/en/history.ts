export const history = {
  emptyTitle: 'No transactions yet',
  emptyMessage: 'Add money to make your first payment.',
  showMore: 'Show earlier transactions',
  types: {
    topup: 'Deposit',
    airtime: 'Airtime',
    electricity: 'Electricity',
  },
};
