export const inbox = {
  markAll: 'Mark all as read',
  unread: 'Unread',
  empty: 'No notifications yet',
  emptyHint: 'News of your orders, quotes and payments will come here.',
};
