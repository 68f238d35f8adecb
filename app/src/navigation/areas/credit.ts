import { lazy } from 'react';
import type { Screens } from '../routes';

declare module '../routes' {
  interface Routes {
    Loans: undefined;
    Loan: { id: string };
  }
}

export const creditScreens = {
  Loans: { path: 'loans', component: lazy(() => import('@/screens/finance/LoansScreen')) },
  Loan: { path: 'loans/:id', component: lazy(() => import('@/screens/finance/LoanScreen')) },
} satisfies Screens;
