import type { Answer, Sent } from '@agri/core/contract/index';
import { type ItemOf, useAnswer, usePages } from './reads';
import { useWrite } from './writes';

export type Order = Answer<'GET /orders/:id'>;
export type ListedOrder = ItemOf<'GET /orders'>;
/** An order with the buyer's figures in it, and one with the supplier's. Staff get both. */
export type BuyersOrder = Exclude<Order, { view: 'supplier' }>;
export type SuppliersOrder = Exclude<Order, { view: 'buyer' }>;

export const useOrders = (query: Sent<'GET /orders', 'query'>) => usePages('GET /orders', { query });
export const useOrder = (id: string) => useAnswer('GET /orders/:id', { params: { id } });
export const usePorts = (enabled: boolean) => useAnswer('GET /ports', {}, { enabled, poll: false });
export const useRequestOrder = () => useWrite('POST /orders');
export const useConfirmOrder = () => useWrite('POST /orders/:id/confirm');
export const useCancelOrder = () => useWrite('POST /orders/:id/cancel');
export const useMakeOffer = () => useWrite('POST /orders/:id/offer');
export const useAcceptOffer = () => useWrite('POST /orders/:id/offer/accept');
export const useCounterOffer = () => useWrite('POST /orders/:id/offer/counter');
export const useDeclineOffer = () => useWrite('POST /orders/:id/offer/decline');
export const usePayOrder = () => useWrite('POST /orders/:id/payments', { durable: true });
