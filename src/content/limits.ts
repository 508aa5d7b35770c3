export const MAX_BUNDLE_BYTES = 20 * 1024 * 1024;
export const ANSWER_COUNT = 4;
export const BASIC_QUESTIONS_PER_SHEET = 7;
export const SPECIFIC_QUESTIONS_PER_SHEET = 23;
