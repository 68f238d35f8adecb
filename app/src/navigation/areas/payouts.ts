import { lazy } from 'react';
import type { Screens } from '../routes';

declare module '../routes' {
  interface Routes {
    Receivable: { id: string };
  }
}

export const payoutScreens = {
  Receivable: {
    path: 'receivables/:id',
    component: lazy(() => import('@/screens/finance/ReceivableScreen')),
  },
} satisfies Screens;
