import { isExamPassed } from '@/progress/passRule';

it.each([
  ['full', 5, 18, true],
  ['full', 4, 23, false],
  ['full', 7, 17, false],
  ['noBasic', 0, 18, true],
  ['noBasic', 0, 17, false],
])(
  'grades the %s variant with %i basic and %i specific answers as passed: %s',
  (variant, basicCorrect, specificCorrect, expected) => {
    expect(isExamPassed({ variant, basicCorrect, specificCorrect })).toBe(expected);
  },
);
