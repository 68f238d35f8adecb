export const ROLES = ['buyer', 'supplier'] as const;
export type Role = (typeof ROLES)[number];

export const BUSINESS_TYPES = ['farmer', 'fpo', 'processor', 'trader'] as const;

export const BUSINESS_STATUSES = ['pending_verification', 'verified', 'rejected', 'suspended'] as const;

export const INDIA = 'IN';

export const BANK_CHANGE_STATUSES = ['pending', 'approved', 'rejected', 'withdrawn'] as const;
