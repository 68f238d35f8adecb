import type { Sent } from '@agri/core/contract/index';
import { type ItemOf, usePages } from './reads';
import { useWrite } from './writes';

export type ChatMessage = ItemOf<'GET /chat'>;
export type TicketStage = NonNullable<Sent<'GET /ops/tickets', 'query'>['stage']>;

const WHILE_CHATTING = { poll: 10_000 };

export const useChat = () => usePages('GET /chat', {}, WHILE_CHATTING);
export const useAskBot = () => useWrite('POST /chat');
export const useRaiseTicket = () => useWrite('POST /tickets');
export const useDeskTickets = (stage: TicketStage) => usePages('GET /ops/tickets', { query: { stage } });
export const useTicketThread = (id: string) =>
  usePages('GET /ops/tickets/:id', { params: { id } }, WHILE_CHATTING);
export const useAnswerTicket = () => useWrite('POST /ops/tickets/:id/replies');
export const useResolveTicket = () => useWrite('POST /ops/tickets/:id/resolve');
