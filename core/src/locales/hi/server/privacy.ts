export const privacy = {
  formerName: 'हटाया गया व्यवसाय {{number}}',
  formerUser: 'हटाया गया खाता',
  refusals: {
    deletion_blocked: 'जब तक ऑर्डर चालू हैं या पैसों का हिसाब बाकी है, आपका डेटा नहीं हटाया जा सकता।',
    deletion_of_staff: 'पहले किसी एडमिन को आपको स्टाफ़ से हटाना होगा।',
  },
  notices: {
    deletion_requested: 'आपका डेटा {{on, fullDay}} को हटा दिया जाएगा। तब तक आप प्रोफ़ाइल में इसे रोक सकते हैं।',
    deletion_held: 'पैसों का हिसाब बाकी है, इसलिए आपका डेटा अभी नहीं हटा। प्रोफ़ाइल में देखें कि क्या बाकी है।',
    deletion_undone: 'आपका डेटा नहीं हटाया जाएगा। आप फिर से व्यापार कर सकते हैं।',
  },
  events: {
    deletion_requested: 'डेटा हटाने का अनुरोध किया',
    deletion_undone: 'डेटा हटाने का अनुरोध वापस लिया',
    data_deleted: 'निजी डेटा हटाया गया',
    archive_opened: 'अभिलेख का कागज़ खोला गया',
  },
};
