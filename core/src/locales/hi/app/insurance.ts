export const insurance = {
  title: 'व्यापार बीमा',
  indicative: 'ये प्रीमियम अनुमानित हैं और बीमा कंपनी को दिए जाते हैं। यहाँ पॉलिसी नंबर दिखने तक कोई बीमा नहीं है।',
  kinds: { shipment: 'ढुलाई', goods: 'माल', finance: 'उधार ली रकम' },
  statuses: { requested: 'अभी बीमा नहीं', covered: 'बीमा हो गया', declined: 'नामंज़ूर' },
  insured: 'बीमा राशि',
  premium: 'प्रीमियम',
  indicativePremium: 'अनुमानित प्रीमियम, {{rate, percent}}',
  insurer: 'बीमा कंपनी',
  policyNumber: 'पॉलिसी नंबर',
  request: 'बीमा माँगें',
  requestHint:
    'हम बीमा कंपनी से लगभग {{premium, rupees}} में {{amount, rupees}} का बीमा माँगेंगे। उसकी मंज़ूरी तक बीमा नहीं है।',
  desk: { stage: 'स्थिति', record: 'पॉलिसी दर्ज करें' },
};
