import type { Answer } from '@agri/core/contract/index';
import { useAnswer } from './reads';

export type Settings = Answer<'GET /ops/settings'>;

export const useSettings = () => useAnswer('GET /ops/settings', {});
export const useStandingMargins = () => useAnswer('GET /ops/margins', {});
