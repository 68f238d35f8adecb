import { lazy } from 'react';
import type { Screens } from '../routes';

declare module '../routes' {
  interface Routes {
    Loan: { id: string };
  }
}

export const creditScreens = {
  Loan: { path: 'loans/:id', component: lazy(() => import('@/screens/finance/LoanScreen')) },
} satisfies Screens;
