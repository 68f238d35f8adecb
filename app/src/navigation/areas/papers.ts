import { lazy } from 'react';
import type { Screens } from '../routes';

declare module '../routes' {
  interface Routes {
    Documents: { orderId?: string } | undefined;
  }
}

export const paperScreens = {
  Documents: {
    path: 'documents',
    audience: 'both',
    component: lazy(() => import('@/screens/orders/DocumentsScreen')),
  },
} satisfies Screens;
