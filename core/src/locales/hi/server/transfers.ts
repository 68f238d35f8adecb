export const transfers = {
  refusals: {
    utr_already_used: 'यह UTR किसी दूसरे ट्रांसफ़र का है। बैंक की रसीद से मिलाएँ।',
    transfer_not_awaited: 'इस भुगतान के लिए अब बैंक ट्रांसफ़र का इंतज़ार नहीं है।',
    transfer_already_reported: 'आप इस भुगतान का UTR दे चुके हैं, इसलिए अब हमारी वित्त टीम ही इसे पक्का या रद्द करेगी।',
    transfer_held: 'इस व्यवसाय के भुगतान रुके हुए हैं।',
    transfer_not_exported: 'पहले इसे बैंक फ़ाइल में डालें।',
    nothing_to_export: 'बैंक फ़ाइल के लिए कोई भुगतान या रिफ़ंड बाकी नहीं है।',
  },
  notices: {
    wrong_amount_returned:
      '{{arrived, rupees}} आए, जबकि {{due, rupees}} देने थे। हम यह रकम लौटा रहे हैं। कृपया ठीक उतनी ही रकम भेजें।',
  },
  events: {
    transfer_confirmed: '{{amount, rupees}} का बैंक ट्रांसफ़र पक्का हुआ, तारीख {{value_date, day}}',
    transfer_returned: '{{amount, rupees}} की गलत रकम लौटाई गई',
    transfer_rejected: '{{amount, rupees}} का बैंक ट्रांसफ़र असफल दर्ज हुआ',
    bank_file_made: '{{total, rupees}} की बैंक फ़ाइल बनी',
  },
};
