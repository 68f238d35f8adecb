export const insurance = {
  refusals: {
    cover_unavailable: 'यह ऑर्डर बंद है या विवाद में है, इसलिए इसका बीमा नहीं हो सकता।',
    cover_unavailable__unconfirmed: 'ऑर्डर पक्का होने के बाद बीमा माँग सकते हैं।',
    cover_unavailable__unfinanced: 'यह बीमा सिर्फ़ कार्यशील पूँजी से चुकाए ऑर्डर पर मिलता है।',
    cover_unavailable__dispatched: 'ढुलाई का बीमा पहला ट्रक निकलने से पहले ही हो सकता है।',
    cover_already_requested: 'आप यह बीमा पहले ही माँग चुके हैं।',
  },
  notices: {
    cover_recorded: 'बीमा कंपनी ने ऑर्डर {{order}} की आपकी पॉलिसी जारी कर दी है।',
    cover_declined: 'ऑर्डर {{order}} पर माँगा गया बीमा नहीं मिला।',
  },
  events: { cover_recorded: 'बीमा पॉलिसी दर्ज हुई', cover_declined: 'बीमा नामंज़ूर हुआ' },
};
