import type { Feature } from '../../base/feature';
import { tradeDeadlines } from './deadlines';
import { tradeInvariants } from './invariants';
import { orderRoutes } from './orders/routes';
import { paymentSettled } from './payments/pay-order';
import { quoteRoutes } from './quotes/routes';
import { requirementRoutes } from './requirements/routes';
import { tradeActions, tradeQueues } from './waiting';
import { withdrawalRoutes } from './withdraw-lots';

export const trade: Feature = {
  routes: [...orderRoutes, ...requirementRoutes, ...quoteRoutes, ...withdrawalRoutes],
  jobs: tradeDeadlines,
  settlements: { order_payment: paymentSettled },
  openActions: tradeActions,
  queues: tradeQueues,
  invariants: tradeInvariants,
};
