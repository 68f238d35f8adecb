import { textRule } from './fields';

export const COVER_KINDS = ['shipment', 'goods', 'finance'] as const;
export type CoverKind = (typeof COVER_KINDS)[number];

export const COVER_STATUSES = ['requested', 'covered', 'declined'] as const;

export const insurerRule = textRule(100, 2);
export const policyNumberRule = textRule(50, 3);
