import type { Feature } from '../../base/feature';
import { notificationRoutes } from './routes';
import { sendUrgentNotices } from './send-urgent';

export const notifications: Feature = { routes: notificationRoutes, jobs: [sendUrgentNotices] };
