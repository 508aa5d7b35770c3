import * as v from 'valibot';

import type { ExamSheet } from '@/content/schema';

export const examVariantSchema = v.picklist(['full', 'noBasic']);
export type ExamVariant = v.InferOutput<typeof examVariantSchema>;

type ExamRules = { durationSec: number; minBasicCorrect: number; minSpecificCorrect: number };

export const EXAM_RULES: Record<ExamVariant, ExamRules> = {
  full: { durationSec: 3600, minBasicCorrect: 5, minSpecificCorrect: 18 },
  noBasic: { durationSec: 3000, minBasicCorrect: 0, minSpecificCorrect: 18 },
};

export type ExamScore = { variant: ExamVariant; basicCorrect: number; specificCorrect: number };

export function isExamPassed({ variant, basicCorrect, specificCorrect }: ExamScore): boolean {
  const { minBasicCorrect, minSpecificCorrect } = EXAM_RULES[variant];
  return basicCorrect >= minBasicCorrect && specificCorrect >= minSpecificCorrect;
}

export function getDefaultVariant(holdsInlandLicence: boolean): ExamVariant {
  return holdsInlandLicence ? 'noBasic' : 'full';
}

export function getSheetQuestionIds(sheet: ExamSheet, variant: ExamVariant): string[] {
  return variant === 'full' ? [...sheet.basicIds, ...sheet.specificIds] : sheet.specificIds;
}
