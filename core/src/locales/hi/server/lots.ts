export const lots = {
  refusals: {
    stock_ran_short: 'इस लॉट में सिर्फ़ {{available, number}} क्विंटल बचा है।',
    lot_off_market: 'यह लॉट अब बिक्री पर नहीं है।',
    lot_is_own: 'यह लॉट आपसे जुड़े कारोबार का है, इसलिए आप इसे नहीं खरीद सकते।',
    lot_stock_moved:
      'आपके खोलने के बाद इस लॉट का स्टॉक बदल गया है: अब {{available, number}} क्विंटल है। जाँचकर फिर से सेव करें।',
    lot_commodity_locked: 'इस लॉट पर कोटेशन बन चुका है, इसलिए फसल नहीं बदल सकती। नया लॉट डालें।',
    lot_below_bulk: 'बाज़ार में दिखने के लिए लॉट में {{min, number}} क्विंटल चाहिए। पहले माल बढ़ाएँ।',
    lot_has_enough_proofs: 'एक लॉट में {{max}} प्रमाण तक लग सकते हैं। पहले एक हटाएँ।',
    import_has_errors: 'कोई लॉट नहीं डाला गया। पंक्ति {{row}}: {{problem}}',
  },
  notices: {
    proof_approved: 'लॉट {{lot}} का एक प्रमाण मंज़ूर हुआ। अब खरीदार उसे देख सकते हैं।',
    proof_rejected: 'लॉट {{lot}} का एक प्रमाण नामंज़ूर हुआ। वजह देखें और उसे बदलें।',
    stock_check: 'क्या लॉट {{lot}} का माल अब भी है? पुष्टि करें, ताकि खरीदारों को पता रहे।',
    stock_checks: 'क्या आपके {{lots}} लॉट का माल अब भी है? “मेरे लॉट” में पुष्टि करें, ताकि खरीदारों को पता रहे।',
  },
  events: {
    proof_approved: 'लॉट {{lot}} का प्रमाण मंज़ूर किया',
    proof_rejected: 'लॉट {{lot}} का प्रमाण नामंज़ूर किया',
    margin_set: '{{commodity_id, commodity}} का तय मार्जिन {{margin_pct, percent}} किया',
  },
  template: { quantity: 'मात्रा (क्विंटल)', price: 'भाव (₹ प्रति क्विंटल)' },
};
