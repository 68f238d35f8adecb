import { lazy } from 'react';
import type { Screens } from '../routes';

declare module '../routes' {
  interface Routes {
    Receivable: { id: string };
    PaidReceivables: undefined;
  }
}

export const payoutScreens = {
  Receivable: {
    path: 'receivables/:id',
    component: lazy(() => import('@/screens/finance/ReceivableScreen')),
  },
  PaidReceivables: {
    path: 'payments-received',
    component: lazy(() => import('@/screens/finance/PaidReceivablesScreen')),
  },
} satisfies Screens;
