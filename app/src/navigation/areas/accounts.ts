import { lazy } from 'react';
import type { Screens } from '../routes';

declare module '../routes' {
  interface Routes {
    BusinessSetup: undefined;
    Inbox: undefined;
    BankDetails: undefined;
    DeleteData: undefined;
  }
}

export const accountScreens = {
  BusinessSetup: { path: 'setup', component: lazy(() => import('@/screens/auth/BusinessSetupScreen')) },
  Inbox: { path: 'inbox', component: lazy(() => import('@/screens/profile/InboxScreen')) },
  BankDetails: { path: 'bank', component: lazy(() => import('@/screens/profile/BankDetailsScreen')) },
  DeleteData: { path: 'delete-data', component: lazy(() => import('@/screens/profile/DeleteDataScreen')) },
} satisfies Screens;
