export const loans = {
  emptyTitle: 'No loans',
  emptyMessage: 'Your loans and their repayments will appear here.',
};
