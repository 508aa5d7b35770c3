import * as fc from 'fast-check';

import { QUANTITY_RULES } from '@/chartwork/answers/quantities';

it.each([
  ['angle', ['79', '079', '79°', ' 079 ° ', '79 Grad', '79º', '79,0'], 79],
  ['angle', ['0', '000', '360'], 0],
  ['distance', ['6,1', '6.1', '6,1 sm', '6.10SM'], 6.1],
  ['distance', [',8', '0,8'], 0.8],
  ['speed', ['7,5', '7.5 kn', '7,5 Knoten'], 7.5],
  ['duration', ['67', '67 min', '67 Min.', '1:07', '1 h 7 min', '1h07', '1 Std. 7 Minuten'], 67],
  ['duration', ['45', '0,75 h', '0:45'], 45],
  ['clockTime', ['14:30', '14.30', '14,30', '1430', '14 30', '14:30 Uhr'], 870],
  ['clockTime', ['9:00', '900', '09.00', '9 Uhr'], 540],
  ['latitude', ['53 47,4', '53 47.4', "53° 47,4' N", '53°47,4’n', 'N 53 47,4', '53-47,4', '53 Grad 47,4'], 53.79],
  ['latitude', ['53 47,4 S'], -53.79],
  ['longitude', ['7 29,1', "007° 29,1' E", '007°29.1′O', 'E007 29,1'], 7.485],
  ['longitude', ['7 29,1 W'], -7.485],
])('parses each %s in %j as %d', (quantity, inputs, expected) => {
  expect(inputs.map(QUANTITY_RULES[quantity].parse)).toEqual(
    inputs.map(() => ({ value: expect.closeTo(expected, 9) })),
  );
});

it.each([
  ['angle', '', 'Gradzahl'],
  ['angle', '-5', 'Gradzahl'],
  ['angle', 'Ost', 'Gradzahl'],
  ['angle', '365', 'Zieh 360 ab'],
  ['distance', '6,1 km', 'Seemeilen'],
  ['distance', '6,1,2', 'Seemeilen'],
  ['speed', '1e3', 'Knoten'],
  ['duration', '1:75', 'Minuten'],
  ['clockTime', '14:3', 'Stunde und Minute'],
  ['clockTime', '14:75', '60 Minuten'],
  ['clockTime', '25:00', 'bis 23'],
  ['latitude', '53,79', 'Grad und Minuten'],
  ['latitude', '53 47 24', 'Grad und Minuten'],
  ['latitude', 'N 53 47,4 S', 'Grad und Minuten'],
  ['latitude', '53 474', 'Fehlt das Komma'],
  ['latitude', '7 29,1 E', 'vertauscht'],
  ['latitude', '95 10', '90°'],
  ['longitude', '53 47,4 N', 'vertauscht'],
])('rejects the %s "%s" with a hint that contains "%s"', (quantity, input, expected) => {
  expect(QUANTITY_RULES[quantity].parse(input)).toEqual({ hint: expect.stringContaining(expected) });
});

it.each([
  ['angle', 359, 1],
  ['distance', 500, 10],
  ['speed', 500, 10],
  ['duration', 600, 1],
  ['clockTime', 1439, 1],
  ['latitude', 54000, 600],
  ['longitude', 108000, 600],
])('parses every %s that it formats', (quantity, maxStep, stepsPerUnit) => {
  const { parse, format } = QUANTITY_RULES[quantity];
  fc.assert(
    fc.property(fc.integer({ min: 0, max: maxStep }), (step) => {
      expect(parse(format(step / stepsPerUnit)).value).toBeCloseTo(step / stepsPerUnit, 9);
    }),
    { seed: 1 },
  );
});

it('returns a finite value or a hint for any text', () => {
  const text = fc.string({ unit: fc.constantFrom(..."0123456789 ,.:-°'NEh"), maxLength: 8 });
  fc.assert(
    fc.property(fc.constantFrom(...Object.values(QUANTITY_RULES)), text, ({ parse }, input) => {
      const result = parse(input);
      expect(Number.isFinite(result.value) || result.hint.length > 0).toBe(true);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
