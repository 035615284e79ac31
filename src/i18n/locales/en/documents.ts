export const documents = {
  pageNumber: 'Page {{pageNumber}} of {{pageCount}}',
  status: 'Status',
  details: 'Details',
  fileFailed:
    'Your phone couldn’t prepare the file. Free up some space and try again.',
  receipt: {
    fileName: 'receipt',
    save: 'Save receipt',
    open: 'Open PDF',
    share: 'Share',
    saved: 'Receipt saved on this phone.',
    listTitle: 'Saved receipts',
    listHint:
      'Tap a receipt to open its PDF, even offline. Signing out removes them from this phone.',
    units: 'Units',
  },
  loan: {
    fileName: 'loan',
    title: 'Loan terms',
    borrower: 'Borrower',
    dueDate: 'Due date',
    principal: 'Principal',
    interest: 'Interest',
    amount: 'Installment',
    noSchedule:
      'Due dates are set when the loan is paid into your wallet. The first is one month later.',
  },
  statement: {
    fileName: 'statement',
    title: 'Statement',
    limit: 'A statement covers up to {{maxMonths}}\u00a0months.',
    format: 'Format',
    formatHints: {
      pdf: 'To read, print or show to a bank.',
      csv: 'To open in a spreadsheet.',
    },
    submit: 'Get statement',
    downloading: 'Downloading: {{percent}}%',
    building: 'Preparing the PDF: {{percent}}%',
    issued: 'Issued',
    openingBalance: 'Opening balance',
    totalIn: 'Money in',
    totalOut: 'Money out',
    closingBalance: 'Closing balance',
    balance: 'Balance',
    provisional: 'Provisional',
    explanation:
      'Amounts are in RWF and times are Kigali time. Money out includes fees. Failed payments and pending deposits don’t change the balance. Pending rows are provisional.',
    empty: 'No transactions in this period.',
  },
};
