export const trade = {
  refusals: {
    other_side_only: 'This step is not yours to take.',
    other_side_only__buyer: 'Only the buyer can do this.',
    other_side_only__supplier: 'Only the supplier can do this.',
    wrong_order_state: 'This cannot be done at this stage of the order.',
    wrong_order_state__quoted: 'This order is not confirmed yet.',
    wrong_order_state__cancelled: 'This order has been cancelled.',
    wrong_order_state__quality_accepted: 'This order is complete.',
    self_dealing: 'You cannot trade with your own business, or one that shares its PAN or bank account.',
    party_not_trading: 'One of the two businesses is not trading just now.',
    no_ports: 'No port has been listed for overseas delivery yet. Contact support.',
    quote_expired: 'This quote has expired. A quote lasts 48 hours.',
    quote_closed: 'This quote has already been accepted, withdrawn or replaced.',
    quote_being_priced: 'This quote is being priced. We will tell you when it is ready.',
    quote_belongs_to_order: 'Change this price from its order.',
    offer_unanswered: 'The supplier has not answered your offer yet.',
    no_offer_waiting: 'No offer is waiting for your answer.',
    no_offers_left: 'You have made all three offers on this order.',
    offer_changed: 'The offer is now {{price, rupees}} per quintal. Check it and answer again.',
    total_changed: 'The total is now {{total, rupees}}. Check it and confirm again.',
    too_many_unpaid: 'You have {{max}} confirmed orders to pay. Pay one before you confirm another.',
    ordering_paused: 'Your ordering is paused after three cancelled or unpaid orders. Contact support.',
    payment_under_way: 'A payment for this order is already under way.',
    requirement_not_open: 'This requirement is closed.',
    requirement_not_open__filled: 'This requirement has been filled.',
    requirement_quoted:
      'Suppliers have quoted, so the commodity, grade and place cannot change. Close this and post a new one.',
  },
  notices: {
    offer_made:
      'A buyer offers {{price, rupees}} per quintal for {{qty, number}} quintals, on order {{order}}.',
    offer_accepted:
      'Your offer of {{price, rupees}} on order {{order}} was accepted. Confirm it to take the stock.',
    offer_countered: 'The supplier asks {{price, rupees}} per quintal on order {{order}}.',
    order_repriced: 'The total of order {{order}} is now {{total, rupees}}.',
    order_confirmed:
      'You have sold {{qty, number}} quintals of {{commodity_id, commodity}}: order {{order}}.',
    order_paid: 'Order {{order}} is paid. Get the goods ready: we will send a lorry.',
    order_cancelled: 'Order {{order}} was cancelled.',
    order_cancelled__offer_declined: 'The supplier declined your offer on order {{order}}.',
    order_cancelled__quote_expired: 'Order {{order}} was not confirmed within 48 hours, and has lapsed.',
    order_cancelled__lot_withdrawn: 'Order {{order}} was cancelled, because its lot was withdrawn.',
    order_cancelled__missed_payment: 'Order {{order}} was cancelled, because it was not paid in time.',
    payment_received: 'We have received your {{amount, rupees}} for order {{order}}.',
    payment_not_received:
      'We did not receive your {{amount, rupees}} for order {{order}}. See why, and pay again.',
    late_money_refunded:
      'Your {{amount, rupees}} arrived after order {{order}} was cancelled. We are refunding it.',
    ordering_paused:
      'Your ordering is paused after three cancelled or unpaid orders in 30 days. Contact support.',
    ordering_resumed: 'You can order again.',
    requirement_posted:
      'A buyer wants {{qty, number}} quintals of {{commodity_id, commodity}}. Quote on {{requirement}}.',
    quote_priced: 'New quote on {{requirement}}: {{qty, number}} quintals at {{price, rupees}}.',
    quote_declined: 'The buyer declined your quote on {{requirement}}.',
  },
  events: {
    order_confirmed: 'Order confirmed',
    order_paid: 'Order paid',
    order_dispatched: 'Order dispatched',
    order_delivered: 'Order delivered',
    order_quality_accepted: 'Quality accepted',
    order_disputed: 'Order disputed',
    order_cancelled: 'Order cancelled',
    quote_priced: 'Priced at {{buyer_price, rupees}}, a margin of {{margin_pct, percent}}',
    ordering_resumed: 'Ordering resumed',
  },
};
