import { underwriting as onScreen } from '../app/underwriting';

export const underwriting = {
  refusals: {
    application_waiting: 'आपका आवेदन हमारी क्रेडिट टीम के पास है। फ़ैसले के बाद आप दोबारा आवेदन कर सकते हैं।',
    applicant_barred: 'यह कारोबार अभी उधार नहीं ले सकता। उसे यह बताया जाता है: “{{why}}”',
    own_first_approval: 'पहली मंज़ूरी आपने दी है, इसलिए दूसरी किसी और कर्मचारी को देनी होगी।',
    no_first_approval: 'इस आवेदन को अभी पहली मंज़ूरी नहीं मिली है।',
    no_loan_offer: 'अभी लोन का कोई ऑफ़र नहीं है। {{why}}',
    loan_needs_review: 'यह लोन पहले हमारी क्रेडिट टीम देखेगी। इसे जाँच के लिए भेजें।',
    loan_needs_no_review: 'इस लोन को जाँच की ज़रूरत नहीं है। आप इसे अभी ले सकते हैं।',
    loan_cost_changed: 'शर्तें बदल गई हैं, और अब इस लोन की लागत {{total_cost, rupees}} है। मुख्य बातें दोबारा पढ़ें।',
  },
  notices: {
    credit_approved: 'आपकी कार्यशील पूँजी की लिमिट अब {{limit, rupees}} है।',
    credit_declined: 'हम आपका आवेदन {{reference}} मंज़ूर नहीं कर सके। वजह वित्त में देखें।',
    loan_review_approved: 'आप {{amount, rupees}} तक का तुरंत लोन ले सकते हैं। {{until, day}} तक स्वीकार करें।',
    loan_review_declined: 'हम आपका {{amount, rupees}} का तुरंत लोन मंज़ूर नहीं कर सके। वजह उसके पेज पर देखें।',
    score_ready: 'आपका क्रेडिट स्कोर बन गया है: {{score}}, बैंड {{band}}।',
    score_rose: 'आपका क्रेडिट स्कोर बढ़कर {{score}} हो गया है, बैंड {{band}}।',
    score_fell: 'आपका क्रेडिट स्कोर घटकर {{score}} हो गया है, बैंड {{band}}। देखें कि इसे कैसे बढ़ाएँ।',
  },
  events: {
    credit_applied_for: '{{limit, rupees}} की लिमिट के लिए आवेदन किया',
    credit_proposed: '{{limit, rupees}} की लिमिट को पहली मंज़ूरी दी',
    credit_approved: '{{limit, rupees}} की लिमिट मंज़ूर की',
    credit_declined: 'कार्यशील पूँजी का आवेदन नामंज़ूर किया',
    loan_review_approved: '{{amount, rupees}} का तुरंत लोन मंज़ूर किया',
    loan_review_declined: '{{amount, rupees}} का तुरंत लोन नामंज़ूर किया',
  },
  factors: onScreen.factors,
  reasons: {
    overdue: {
      title_one: 'एक किस्त {{count}} दिन से बकाया है',
      title_other: 'एक किस्त {{count}} दिन से बकाया है',
      step: '{{cap}} की रोक हटाने के लिए पूरा बकाया चुकाएँ',
    },
    written_off: {
      title: 'बट्टे खाते के कारण स्कोर {{cap}} पर रुका है',
      step: 'बकाया चुकाएँ। यह रोक बट्टे खाते के 24 महीने बाद हटती है',
    },
    late_payments: {
      title_one: '{{payments}} में से {{count}} भुगतान देर से हुआ',
      title_other: '{{payments}} में से {{count}} भुगतान देर से हुए',
      step: 'तय तारीख तक चुकाएँ। समय पर हुआ हर भुगतान अंक लौटाता है',
    },
    few_payments: {
      title_one: '{{count}} भुगतान दर्ज, कोई देरी नहीं',
      title_other: '{{count}} भुगतान दर्ज, कोई देरी नहीं',
      step: 'समय पर हुआ हर भुगतान अंक जोड़ता है, और उधार चुकाना सबसे ज़्यादा',
    },
    long_delay: {
      title_one: 'सबसे लंबी देरी {{count}} दिन की रही',
      title_other: 'सबसे लंबी देरी {{count}} दिन की रही',
      step: 'हर किस्त तय तारीख तक चुकाएँ। देरी 12 महीने तक गिनी जाती है',
    },
    never_borrowed: {
      title: 'अभी तक उधार नहीं लिया, इसके {{points}} अंक मिलते हैं',
      step: 'उधार की ज़रूरत हो, तो उसे समय पर चुकाने से बाकी अंक मिलेंगे',
    },
    high_usage: {
      title: '90 दिनों में लिमिट का {{usage, percent}} इस्तेमाल हुआ',
      step: '{{gain}} अंक पाने के लिए इसे {{target, percent}} या कम रखें',
    },
    no_line: {
      title: 'कार्यशील पूँजी की लिमिट नहीं है, इसके {{points}} अंक मिलते हैं',
      step: 'आधी या कम लिमिट इस्तेमाल करने वाले खरीदार को बाकी अंक मिलते हैं',
    },
    low_volume: {
      title: '12 महीनों में {{trade, rupees}} का व्यापार',
      step: '{{gain}} अंक पाने के लिए {{target, rupees}} तक पहुँचें',
    },
    few_months: {
      title_one: 'पिछले 12 में से {{count}} महीने व्यापार हुआ',
      title_other: 'पिछले 12 में से {{count}} महीने व्यापार हुआ',
      step: 'व्यापार वाला हर महीना 10 अंक जोड़ता है, {{target}} महीनों तक',
    },
    faults: {
      title_one: '{{orders}} में से {{count}} ऑर्डर आपने रद्द किया या विवाद में हारा',
      title_other: '{{orders}} में से {{count}} ऑर्डर आपने रद्द किए या विवाद में हारे',
      step: 'हर पक्का ऑर्डर तय शर्तों पर पूरा करें',
    },
    short_record: {
      title_one: '{{count}} ऑर्डर पूरा, कोई गलती नहीं',
      title_other: '{{count}} ऑर्डर पूरे, कोई गलती नहीं',
      step: 'हर पूरा ऑर्डर थोड़े अंक जोड़ता है',
    },
    few_partners: {
      title_one: '{{count}} कारोबार से व्यापार किया',
      title_other: '{{count}} कारोबारों से व्यापार किया',
      step: 'हर नया साथी 6 अंक जोड़ता है, {{target}} साथियों तक',
    },
    newly_verified: {
      title_one: '{{count}} महीने से सत्यापित',
      title_other: '{{count}} महीनों से सत्यापित',
      step: '{{target}} महीनों तक यह अपने आप बढ़ता है',
    },
  },
  shortfalls: {
    few_orders: {
      title_one: '{{count}} और ऑर्डर पूरा करना है',
      title_other: '{{count}} और ऑर्डर पूरे करने हैं',
      step: 'स्कोर के लिए {{needed}} ऐसे ऑर्डर चाहिए जिनकी गुणवत्ता स्वीकार हुई हो',
    },
    few_days: {
      title_one: '{{count}} दिन और बाकी है',
      title_other: '{{count}} दिन और बाकी हैं',
      step: 'स्कोर सत्यापन के {{needed}} दिन बाद बनता है',
    },
    low_score: {
      title: 'आपका स्कोर {{score}} है, और लोन के लिए {{needed}} चाहिए',
      step: 'समय पर भुगतान और ऑर्डर पूरे करने से यह बढ़ता है',
    },
    few_months: {
      title_one: '{{count}} महीना और बाकी है',
      title_other: '{{count}} महीने और बाकी हैं',
      step: 'लोन सत्यापन के {{needed}} महीने बाद मिलता है',
    },
    few_partners: {
      title_one: '{{count}} और व्यापारी साथी चाहिए',
      title_other: '{{count}} और व्यापारी साथी चाहिए',
      step: '{{needed}} असंबंधित कारोबारों के साथ ऑर्डर पूरे करें',
    },
    low_trade: {
      title: '12 महीनों में {{trade, rupees}} का व्यापार',
      step: 'सबसे छोटे लोन के लिए {{needed, rupees}} का पूरा हुआ व्यापार चाहिए',
    },
    account_changing: {
      title: 'आपके नए बैंक खाते की जाँच चल रही है',
      step: 'उसकी मंज़ूरी के 7 दिन बाद आप लोन ले सकते हैं',
    },
    new_account: {
      title: 'आपका बैंक खाता हाल ही में बदला है',
      step: 'आपकी सुरक्षा के लिए, लोन {{on, fullDay}} से मिल सकेगा',
    },
    band_closed: { title: 'अभी हम बैंड {{band}} में लोन नहीं दे रहे', step: 'स्कोर बढ़ने पर ऑफ़र मिल सकता है' },
    review_waiting: {
      title: 'हमारी क्रेडिट टीम आपकी {{amount, rupees}} की माँग देख रही है',
      step: 'हम आपको यहाँ और SMS से बताएँगे',
    },
    review_declined: {
      title: 'हमारी क्रेडिट टीम ने मना किया: {{reason}}',
      step: 'आप {{on, fullDay}} से दोबारा माँग सकते हैं',
    },
  },
  report: {
    title: 'क्रेडिट स्कोर रिपोर्ट',
    subtitle: '{{name}} · {{on, fullDay}}',
    score: 'स्कोर: {{most}} में से {{score}}, बैंड {{band}}',
    notScored: onScreen.score.notYet,
    factor: 'आधार',
    points: 'अंक',
    most: 'अधिकतम',
    base: 'शुरुआती अंक',
    total: 'कुल, बकाया की रोक से पहले',
    reasons: onScreen.score.reasons,
    reason: 'वजह',
    nextStep: 'अगला कदम',
    missed: onScreen.score.missed,
    history: onScreen.score.history,
    version: 'एग्री मार्केट स्कोर, नियमों का संस्करण {{rule_version}}',
    notBureau: `${onScreen.score.notBureau} ${onScreen.score.howNotes}`,
  },
};
