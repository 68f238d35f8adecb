/** The kinds of record that a notice can open. */
export const NOTICE_TARGETS = [
  'order',
  'lot',
  'requirement',
  'receivable',
  'loan',
  'finance',
  'score',
  'business',
  'support',
  'documents',
] as const;
export type NoticeTarget = (typeof NOTICE_TARGETS)[number];

export const SMS_TOPICS = ['orders', 'market', 'money', 'credit', 'support'] as const;
export type SmsTopic = (typeof SMS_TOPICS)[number];

/** News of the account itself has no topic, and so cannot be muted: it is how an owner learns of a takeover. */
export const TOPIC_OF: Record<NoticeTarget, SmsTopic | null> = {
  order: 'orders',
  documents: 'orders',
  lot: 'market',
  requirement: 'market',
  receivable: 'money',
  finance: 'money',
  loan: 'credit',
  score: 'credit',
  support: 'support',
  business: null,
};
