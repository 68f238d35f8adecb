import type { Answer, Sent } from '@agri/core/contract/index';
import type { Role } from '@agri/core/rules/businesses';
import type { LogisticsStage } from '@agri/core/rules/delivery/lorries';
import { useAnswer, usePages } from './reads';
import { useWrite } from './writes';

export type Delivery = Answer<'GET /orders/:id/delivery'>;
export type Lorry = Delivery['shipments'][number];
export type Ruling = Sent<'POST /ops/orders/:id/resolution/preview', 'body'>;
export type Settlement = Answer<'POST /ops/orders/:id/weights/preview'>;
type Corrections = Sent<'POST /ops/orders/:id/weights/preview', 'body'>;

const LORRIES_IN_VIEW = 3;

export const useDelivery = (id: string, enabled = true) =>
  useAnswer('GET /orders/:id/delivery', { params: { id } }, { enabled });
export const useLorriesDue = (side: Role) =>
  usePages('GET /shipments', { query: { side, limit: LORRIES_IN_VIEW } });
export const useLogistics = (stage: LogisticsStage) => usePages('GET /ops/logistics', { query: { stage } });
export const useDisputes = (status: 'open' | 'resolved') =>
  usePages('GET /ops/disputes', { query: { status } });

/** Pass null while what is typed cannot be read. */
export const useSettlementPreview = (id: string, body: Corrections | null) =>
  useAnswer(
    'POST /ops/orders/:id/weights/preview',
    { params: { id }, body: body ?? {} },
    { enabled: !!body, poll: false, keepPrevious: true },
  );
export const useRulingPreview = (id: string, ruling: Ruling | null) =>
  useAnswer(
    'POST /ops/orders/:id/resolution/preview',
    { params: { id }, body: ruling ?? { outcome: 'refused' } },
    { enabled: !!ruling, poll: false, keepPrevious: true },
  );

export const useAssignLorry = () => useWrite('POST /orders/:id/shipments');
export const useRebookLorry = () => useWrite('PATCH /shipments/:id');
export const useCallOffLorry = () => useWrite('DELETE /shipments/:id');
export const useDispatchLorry = () => useWrite('POST /shipments/:id/dispatch');
export const useReceiveLorry = () => useWrite('POST /shipments/:id/deliver');
export const useFixWeights = () => useWrite('POST /ops/orders/:id/weights');
export const useCloseShort = () => useWrite('POST /ops/orders/:id/close-short');
export const useAcceptQuality = () => useWrite('POST /orders/:id/accept-quality');
export const useOpenDispute = () => useWrite('POST /orders/:id/dispute');
export const useReplyToDispute = () => useWrite('POST /orders/:id/dispute/reply');
export const useResolveDispute = () => useWrite('POST /ops/orders/:id/resolution');
