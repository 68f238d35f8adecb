import { lazy } from 'react';
import OrderScreen from '@/screens/orders/OrderScreen';
import type { Screens } from '../routes';

declare module '../routes' {
  interface Routes {
    Order: { id: string };
    OrderPayment: { id: string };
    Requirement: { id: string };
    Requirements: undefined;
    RequirementForm: { id?: string } | undefined;
    MyQuotes: undefined;
  }
}

export const tradeScreens = {
  Order: { path: 'orders/:id', component: OrderScreen },
  OrderPayment: {
    path: 'orders/:id/payment',
    component: lazy(() => import('@/screens/orders/OrderPaymentScreen')),
  },
  Requirement: {
    path: 'requirements/:id',
    component: lazy(() => import('@/screens/buyer/RequirementScreen')),
  },
  Requirements: { path: 'requirements', component: lazy(() => import('@/screens/buyer/RequirementsScreen')) },
  RequirementForm: {
    path: 'requirement-form',
    component: lazy(() => import('@/screens/buyer/RequirementFormScreen')),
    sheet: true,
  },
  MyQuotes: { path: 'quotes', component: lazy(() => import('@/screens/supplier/MyQuotesScreen')) },
} satisfies Screens;
