export const support = {
  refusals: {
    ticket_already_open: 'You already have an open ticket. Write in the chat, and our team will see it.',
  },
  notices: {
    ticket_answered: 'Our team has answered your ticket {{ticket}}.',
    ticket_resolved: 'Your ticket {{ticket}} is resolved.',
  },
  events: { ticket_answered: 'Ticket {{ticket}} answered', ticket_resolved: 'Ticket {{ticket}} resolved' },
  // Whole words and phrases, between bars. The bot listens for every language's at once.
  keywords: {
    hsn: 'hsn|hs code|gst rate|tax rate|gst on',
    ewaybill: 'e way|eway|ewaybill|waybill|waybills|challan|challans',
    einvoice: 'invoice|invoices|einvoice|irn|bill|credit note',
    early_payment: 'early|waiver|waived|fee',
    refund: 'refund|refunds|refunded|money back',
    credit: 'credit|loan|loans|emi|working capital|repay|repayment',
    payments: 'pay|paid|paying|payment|payments|payout|money|utr|neft|rtgs|upi',
  },
  answers: {
    hsn: 'Which crop do you need the HSN code for? Type its name, such as turmeric or chana dal.',
    taxedCode: 'The HSN code for {{id, commodity}} is {{hsn_code}}. GST on it is {{gst_pct, percent}}.',
    exemptCode: 'The HSN code for {{id, commodity}} is {{hsn_code}}. In bulk it is exempt from GST.',
    ewaybill:
      'Taxable goods worth more than ₹50,000 need an e-way bill for each lorry. We arrange it and send it to the transporter. Lorries after the first travel on a delivery challan. Open the order, then Documents.',
    einvoice:
      'Your invoice is issued when the first lorry leaves. Open the order, then Documents. Taxable goods also get an e-invoice, whose IRN shows once the GST portal has registered it. Exempt goods get a bill of supply.',
    early_payment:
      'Once your goods are delivered, open Finance and tap Take early payment. The fee is 12% a year for the days early: ₹328.77 on ₹1,00,000 for 10 days. There is no fee where you see the Fee waived badge.',
    refund:
      'Refunds for short weight or a quality dispute go to your bank account, and you need not ask. If you paid with working capital, the refund lowers what you owe. The order shows each refund.',
    credit:
      'Open Finance to apply for working capital, to see what is due, or to repay. Repaying early is free. Your credit score and any loan on offer are there too.',
    payments:
      'Buyers pay in full, or with working capital, after confirming an order. A bank transfer counts from the day that it reaches us. Suppliers are paid 15 days after the goods are accepted, or sooner with early payment.',
    missed: 'I did not understand that. I can help with payments, HSN codes and e-invoices. Try other words.',
    offerTicket: 'Sorry, I could not answer that. Raise a ticket, and our team will reply here.',
    raised: 'Ticket {{ticket}} is raised. Our team will reply here.',
    passedOn: 'Added to your ticket {{ticket}}. Our team will reply here.',
  },
};
