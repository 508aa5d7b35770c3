import { addDays } from 'date-fns/addDays';
import { isBefore } from 'date-fns/isBefore';

export const FREE_QUESTIONS_PER_DAY = 10;
export const FREE_SHEET_NUMBER = 1;
const OFFLINE_GRACE_DAYS = 3;

export type Access = { isPremium: boolean; remainingFreeQuestions: number };
export type Resource = { kind: 'question' } | { kind: 'sheet'; sheetNumber: number } | { kind: 'search' };

/** Cached premium is honoured until `expiresAt` plus the grace period. */
export function isPremiumActive(entitlement: { premium: boolean; expiresAt: string | null }, now: Date): boolean {
  if (!entitlement.premium || entitlement.expiresAt === null) return false;
  return isBefore(now, addDays(entitlement.expiresAt, OFFLINE_GRACE_DAYS));
}

/** The one access rule behind every route. */
export function isResourceAllowed(access: Access, resource: Resource): boolean {
  if (access.isPremium) return true;
  switch (resource.kind) {
    case 'question':
      return access.remainingFreeQuestions > 0;
    case 'sheet':
      return resource.sheetNumber === FREE_SHEET_NUMBER;
    case 'search':
      return false;
  }
}
