import { lazy } from 'react';
import type { Screens } from '../routes';

declare module '../routes' {
  interface Routes {
    CreditScore: undefined;
    CreditApplication: undefined;
    InstantLoan: undefined;
  }
}

export const underwritingScreens = {
  CreditScore: { path: 'credit-score', component: lazy(() => import('@/screens/finance/CreditScoreScreen')) },
  CreditApplication: {
    path: 'credit-application',
    component: lazy(() => import('@/screens/finance/CreditApplicationScreen')),
  },
  InstantLoan: { path: 'instant-loan', component: lazy(() => import('@/screens/finance/InstantLoanScreen')) },
} satisfies Screens;
