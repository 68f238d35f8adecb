export const inbox = {
  markAll: 'सभी को पढ़ा हुआ करें',
  unread: 'नई',
  empty: 'अभी कोई सूचना नहीं',
  emptyHint: 'आपके ऑर्डर, कोटेशन और भुगतान की खबर यहाँ आएगी।',
};
