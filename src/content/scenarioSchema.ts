import * as v from 'valibot';

import { createIntegerSchema, finiteNumberSchema } from '../services/validation';

/**
 * `[x, y, z]` in metres: x towards the bow, y up from the waterline, z to starboard.
 * The origin is amidships of the leading vessel. Seen from starboard, x points right.
 */
const positionSchema = v.strictTuple([finiteNumberSchema, finiteNumberSchema, finiteNumberSchema]);
const nonEmptyStringSchema = v.pipe(v.string(), v.nonEmpty());

const lightSchema = v.object({
  /** German name shown beside the light, for example "Topplicht". */
  name: nonEmptyStringSchema,
  colour: v.picklist(['white', 'red', 'green', 'yellow', 'blue']),
  position: positionSchema,
  /** Width of the horizontal arc; 360 for an all-round light. */
  arcDeg: v.pipe(v.number(), v.gtValue(0), v.maxValue(360)),
  /** Middle of the arc, clockwise from the bow. */
  arcCenterDeg: v.pipe(v.number(), v.minValue(0), v.ltValue(360)),
  flashing: v.boolean(),
});

const dayShapeSchema = v.object({
  /** `hourglass` is two cones with their apexes together; `flagB` is the red swallow-tailed code flag. */
  kind: v.picklist(['ball', 'diamond', 'cylinder', 'coneDown', 'hourglass', 'flagB']),
  /** Centre of the shape. */
  position: positionSchema,
});

const lightConfigSchema = v.pipe(
  v.object({
    /** Unique over all scenarios. */
    id: nonEmptyStringSchema,
    vesselType: nonEmptyStringSchema,
    hull: v.picklist([
      'motorBoat',
      'sailingYacht',
      'coaster',
      'cargoShip',
      'tugWithOneBarge',
      'tugWithTwoBarges',
      'cutter',
      'trawler',
      'dredger',
      'patrolBoat',
    ]),
    lights: v.pipe(v.array(lightSchema), v.nonEmpty()),
    hasDeckLighting: v.boolean(),
    dayShapes: v.array(dayShapeSchema),
    /** The rule for the lights in one German sentence. */
    rule: nonEmptyStringSchema,
    /** The rule for the day shapes in one German sentence. */
    dayRule: nonEmptyStringSchema,
    wikiId: nonEmptyStringSchema,
    /** Each option is the `vesselType` of a configuration. */
    options: v.pipe(v.array(nonEmptyStringSchema), v.length(4)),
    correctIndex: createIntegerSchema(0, 3),
  }),
  v.forward(
    v.check(
      (config) => new Set(config.options).size === config.options.length,
      'options contains a duplicate, expected 4 distinct values',
    ),
    ['options'],
  ),
  v.forward(
    v.check(
      (config) => config.options[config.correctIndex] === config.vesselType,
      'options[correctIndex] differs from vesselType',
    ),
    ['correctIndex'],
  ),
);

export const lightScenarioSchema = v.object({
  id: nonEmptyStringSchema,
  title: nonEmptyStringSchema,
  configurations: v.pipe(v.array(lightConfigSchema), v.nonEmpty()),
});

export type LightScenario = v.InferOutput<typeof lightScenarioSchema>;
export type LightConfig = v.InferOutput<typeof lightConfigSchema>;
export type Light = v.InferOutput<typeof lightSchema>;
export type DayShape = v.InferOutput<typeof dayShapeSchema>;
export type HullKind = LightConfig['hull'];
export type Position = Light['position'];
