import { textRule } from './fields';

export const CHAT_TOPICS = ['payments', 'hsn', 'einvoice', 'other'] as const;

export const messageRule = textRule(1000);
export const subjectRule = textRule(200, 3);
