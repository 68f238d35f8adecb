import type { Feature } from '../../base/feature';
import { forgetOldCodes } from './sign-in/codes';
import { signInRoutes } from './sign-in/routes';

export const accounts: Feature = {
  routes: [...signInRoutes],
  jobs: [forgetOldCodes],
};
