import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from './routes';
import { SCREENS } from './screens';

/** `base` goes under a screen that is opened by its address, so that there is a way back. */
export function linkingOver(base: keyof StackParams): LinkingOptions<StackParams> {
  return {
    prefixes: ['agrimarket://'],
    config: {
      path: 'app',
      initialRouteName: base,
      screens: {
        SignIn: 'sign-in',
        Home: {
          screens: {
            Market: 'market',
            Orders: 'orders',
            Finance: 'finance',
            Support: 'support',
            Profile: 'profile',
          },
        },
        Console: 'ops/:desk?/:id?',
        ...Object.fromEntries(Object.entries(SCREENS).map(([name, { path }]) => [name, path])),
      },
    },
  };
}
