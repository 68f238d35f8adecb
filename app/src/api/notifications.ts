import { type ItemOf, useAnswer, usePages } from './reads';
import { useWrite } from './writes';

export type InboxNotice = ItemOf<'GET /notifications'>;

export const useInbox = () => usePages('GET /notifications', {});
export const useMarkRead = () => useWrite('POST /notifications/read');
export const useSmsChoices = () => useAnswer('GET /notifications/choices', {});
