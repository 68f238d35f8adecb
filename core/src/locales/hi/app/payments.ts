export const payments = {
  title: 'भुगतान',
  pay: 'भुगतान करें',
  retry: 'फिर भुगतान करें',
  toPay: 'देनी है',
  how: 'भुगतान कैसे करेंगे?',
  inFull: 'पूरा भुगतान',
  inFullHint: 'आपके बैंक खाते से',
  payAmount: '{{total, rupees}} दें',
  retryAmount: 'फिर से {{total, rupees}} दें',
  paid: '{{total, rupees}} का भुगतान हो गया।',
  failed: 'भुगतान नहीं हुआ',
  failedHint: 'कोई रकम नहीं कटी और आपका ऑर्डर अब भी पक्का है। फिर से कोशिश करें।',
};
