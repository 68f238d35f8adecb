import type { Feature } from '../../base/feature';
import { forgetOldCodes } from './sign-in/codes';
import { signInRoutes } from './sign-in/routes';
import { businessRoutes } from './business/routes';
import { verificationRoutes } from './verification/routes';

export const accounts: Feature = {
  routes: [...signInRoutes, ...businessRoutes, ...verificationRoutes],
  jobs: [forgetOldCodes],
};
