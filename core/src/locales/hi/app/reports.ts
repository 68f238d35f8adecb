export const reports = {
  hint: 'हर रिपोर्ट चुनी हुई अवधि की CSV फ़ाइल है।',
  names: {
    sales: 'बिक्री रजिस्टर',
    purchases: 'खरीद रजिस्टर',
    trial_balance: 'तलपट',
  },
  hints: {
    sales: 'इनवॉइस, बिल ऑफ़ सप्लाई और क्रेडिट नोट, GST के साथ',
    purchases: 'विक्रेताओं से खरीदा माल और बाद के सुधार',
    trial_balance: 'हर खाते का शुरुआती शेष, लेन-देन और अंतिम शेष',
  },
  download: 'CSV डाउनलोड करें',
};
