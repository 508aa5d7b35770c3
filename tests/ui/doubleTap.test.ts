import { isUnintendedTap } from '@/ui/doubleTap';

const FIRST_TAP = { controlId: 'next', timeMs: 1000, x: 200, y: 700 };
const SECOND_TAP = { controlId: 'answer', isRepeatable: true, timeMs: 1150, x: 204, y: 697 };

it.each([
  ['a quick tap on another control at the same position', SECOND_TAP, true],
  ['a repeated tap on the same control', { ...SECOND_TAP, controlId: 'next' }, false],
  [
    'a repeated tap on a control that is not repeatable',
    { ...SECOND_TAP, controlId: 'next', isRepeatable: false },
    true,
  ],
  ['a quick tap at another position', { ...SECOND_TAP, y: 600 }, false],
  ['a later tap', { ...SECOND_TAP, timeMs: 1350 }, false],
])('classifies %s', (_title, tap, expected) => {
  expect(isUnintendedTap(tap, FIRST_TAP)).toBe(expected);
});
