import { lazy } from 'react';
import LotScreen from '@/screens/buyer/LotScreen';
import type { Screens } from '../routes';

declare module '../routes' {
  interface Routes {
    Lot: { id: string };
    Prices: { id: string };
    LotImport: undefined;
    LotForm: { id?: string; copyOf?: string } | undefined;
  }
}

export const lotScreens = {
  Lot: { path: 'lots/:id', component: LotScreen },
  Prices: { path: 'prices/:id', component: lazy(() => import('@/screens/buyer/PricesScreen')) },
  LotImport: { path: 'lot-import', component: lazy(() => import('@/screens/supplier/LotImportScreen')) },
  LotForm: {
    path: 'lot-form',
    component: lazy(() => import('@/screens/supplier/LotFormScreen')),
    sheet: true,
  },
} satisfies Screens;
