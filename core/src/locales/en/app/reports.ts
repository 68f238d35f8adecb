export const reports = {
  hint: 'Each report is a CSV file for the period that you choose.',
  names: {
    sales: 'Sales register',
    purchases: 'Purchase register',
    trial_balance: 'Trial balance',
  },
  hints: {
    sales: 'Invoices, bills of supply and credit notes, with their GST',
    purchases: 'Goods bought from suppliers, and later corrections',
    trial_balance: 'Every account’s opening balance, movement and closing balance',
  },
  download: 'Download CSV',
};
