import { accountScreens } from './areas/accounts';
import { creditScreens } from './areas/credit';
import { deliveryScreens } from './areas/delivery';
import { lotScreens } from './areas/lots';
import { paperScreens } from './areas/papers';
import { payoutScreens } from './areas/payouts';
import { tradeScreens } from './areas/trade';
import { underwritingScreens } from './areas/underwriting';
import type { Routes, ScreenEntry } from './routes';

/** Every screen that opens above the tabs or the console. */
export const SCREENS: Record<Exclude<keyof Routes, 'SignIn' | 'Home' | 'Console'>, ScreenEntry> = {
  ...accountScreens,
  ...lotScreens,
  ...tradeScreens,
  ...deliveryScreens,
  ...payoutScreens,
  ...creditScreens,
  ...underwritingScreens,
  ...paperScreens,
};
