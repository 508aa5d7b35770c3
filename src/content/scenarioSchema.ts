import { z } from 'zod';

/**
 * `[x, y, z]` in metres: x towards the bow, y up from the waterline, z to starboard.
 * The origin is amidships of the leading vessel. Seen from starboard, x points right.
 */
const positionSchema = z.tuple([z.number(), z.number(), z.number()]);

const lightSchema = z.object({
  /** German name shown beside the light, for example "Topplicht". */
  name: z.string().min(1),
  colour: z.enum(['white', 'red', 'green', 'yellow', 'blue']),
  position: positionSchema,
  /** Width of the horizontal arc; 360 for an all-round light. */
  arcDeg: z.number().positive().max(360),
  /** Middle of the arc, clockwise from the bow. */
  arcCenterDeg: z.number().min(0).lt(360),
  flashing: z.boolean(),
});

const dayShapeSchema = z.object({
  /** `hourglass` is two cones with their apexes together; `flagB` is the red swallow-tailed code flag. */
  kind: z.enum(['ball', 'diamond', 'cylinder', 'coneDown', 'hourglass', 'flagB']),
  /** Centre of the shape. */
  position: positionSchema,
});

const lightConfigSchema = z
  .object({
    /** Unique over all scenarios. */
    id: z.string().min(1),
    vesselType: z.string().min(1),
    hull: z.enum([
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
    lights: z.array(lightSchema).min(1),
    hasDeckLighting: z.boolean(),
    dayShapes: z.array(dayShapeSchema),
    /** The rule for the lights in one German sentence. */
    rule: z.string().min(1),
    /** The rule for the day shapes in one German sentence. */
    dayRule: z.string().min(1),
    wikiId: z.string().min(1),
    /** Each option is the `vesselType` of a configuration. */
    options: z.array(z.string().min(1)).length(4),
    correctIndex: z.number().int().min(0).max(3),
  })
  .refine((config) => new Set(config.options).size === config.options.length, {
    path: ['options'],
    message: 'options contains a duplicate, expected 4 distinct values',
  })
  .refine((config) => config.options[config.correctIndex] === config.vesselType, {
    path: ['correctIndex'],
    message: 'options[correctIndex] differs from vesselType',
  });

export const lightScenarioSchema = z.object({
  id: z.string().min(1),
  title: z.string().min(1),
  configurations: z.array(lightConfigSchema).min(1),
});

export type LightScenario = z.infer<typeof lightScenarioSchema>;
export type LightConfig = z.infer<typeof lightConfigSchema>;
export type Light = z.infer<typeof lightSchema>;
export type DayShape = z.infer<typeof dayShapeSchema>;
export type HullKind = LightConfig['hull'];
export type Position = Light['position'];
