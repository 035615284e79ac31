export const history = {
  emptyTitle: 'No transactions yet',
  emptyMessage: 'Add money to make your first payment.',
  showMore: 'Show earlier transactions',
  types: {
    topup: 'Money added',
    airtime: 'Airtime',
    electricity: 'Electricity',
  },
};
