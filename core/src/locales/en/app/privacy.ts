export const privacy = {
  title: 'Delete my data',
  hint: 'Close your account for good',
  goes: {
    title: 'What is deleted',
    text: 'Your phone number, name, address, PAN and GSTIN, bank details, uploaded papers, bank statements and chat.',
  },
  stays: {
    title: 'What the law makes us keep',
    text: 'Past trades stay without your name. Tax papers and loan agreements keep it, so they move to an archive that only our finance staff can open, for {{years}} years.',
  },
  when: {
    title: 'When',
    text: 'Your lots, quotes and requirements are withdrawn now. The rest is deleted after {{days}} days, and you can undo it until then.',
  },
  confirm: 'Type {{word}} to confirm',
  blocked: {
    title: 'Finish these first',
    text: 'Your data can be deleted once these are settled.',
  },
  blocks: {
    order: 'Order {{reference}} is active',
    receivable: 'You are still to be paid for {{reference}}',
    transfer: 'Transfer {{reference}} is under way',
    loan: 'Loan {{reference}} is not repaid',
    write_off: 'Loan {{reference}} was written off, and is still owed',
    debt: 'You owe Agri Market for a deduction',
  },
  pending: {
    title: 'Your data will be deleted on {{due_at, fullDay}}',
    held: 'Your deletion is on hold',
    text: 'You cannot trade or borrow meanwhile. If you undo it, withdrawn lots stay withdrawn until you list them again.',
    banner: 'Your data is about to be deleted. Tap to undo.',
  },
  undo: 'Keep my account',
  undone: 'Your data will not be deleted.',
  archive: {
    search: 'Number of an invoice or loan',
    hint: 'Papers of businesses whose data was deleted. Each opening is logged.',
    empty: 'No archived papers',
    kinds: { tax_paper: 'Tax paper', loan_agreement: 'Loan agreement' },
    dates: 'Issued {{issued_on, fullDay}} · kept until {{kept_until, fullDay}}',
  },
};
