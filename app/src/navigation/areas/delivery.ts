import type { Screens } from '../routes';

export const deliveryScreens = {} satisfies Screens;
