import type { ScenarioDefinition } from './definition';
import { cargoShip, cargoShipUnderwayLights } from './fittings';
import { stackDayShapes, stackLights } from './lights';

const notUnderCommandLights = stackLights(cargoShip.signalStack, ['red', 'red']);
const restrictedLights = stackLights(cargoShip.signalStack, ['red', 'white', 'red']);

const notUnderCommand = {
  hull: 'cargoShip' as const,
  dayShapes: stackDayShapes(cargoShip.signalStack, ['ball', 'ball']),
  dayRule: 'Am Tag hängen zwei Bälle übereinander, ob mit oder ohne Fahrt.',
  wikiId: 'not-under-command',
};

const restricted = {
  hull: 'cargoShip' as const,
  dayShapes: stackDayShapes(cargoShip.signalStack, ['ball', 'diamond', 'ball']),
  dayRule: 'Am Tag wird aus Rot-Weiß-Rot die Folge Ball, Rhombus, Ball.',
  wikiId: 'restricted-manoeuvrability',
};

export const hampered: ScenarioDefinition = {
  id: 'hampered',
  title: 'Eingeschränkte Fahrzeuge',
  configurations: [
    {
      ...notUnderCommand,
      id: 'not-under-command-stopped',
      vesselType: 'Manövrierunfähig, ohne Fahrt durchs Wasser',
      lights: notUnderCommandLights,
      rule: 'Rot über Rot heißt manövrierunfähig; ohne Seitenlichter und Hecklicht treibt das Fahrzeug nur.',
      distractorIds: ['not-under-command-making-way', 'restricted-stopped', 'aground-over-50'],
    },
    {
      ...notUnderCommand,
      id: 'not-under-command-making-way',
      vesselType: 'Manövrierunfähig, mit Fahrt durchs Wasser',
      lights: [...notUnderCommandLights, ...cargoShip.sideAndSternLights],
      rule: 'Zu Rot über Rot kommen bei Fahrt durchs Wasser Seitenlichter und Hecklicht, aber nie ein Topplicht.',
      distractorIds: ['not-under-command-stopped', 'restricted-making-way', 'constrained-by-draught'],
    },
    {
      ...restricted,
      id: 'restricted-stopped',
      vesselType: 'Manövrierbehindert, ohne Fahrt durchs Wasser',
      lights: restrictedLights,
      rule: 'Rot-Weiß-Rot heißt manövrierbehindert; ohne Fahrt durchs Wasser bleiben alle anderen Lichter aus.',
      distractorIds: ['restricted-making-way', 'not-under-command-stopped', 'aground-over-50'],
    },
    {
      ...restricted,
      id: 'restricted-making-way',
      vesselType: 'Manövrierbehindert, mit Fahrt durchs Wasser',
      lights: [...restrictedLights, ...cargoShipUnderwayLights],
      rule: 'Zu Rot-Weiß-Rot kommen bei Fahrt durchs Wasser Seitenlichter, Hecklicht und Topplicht, ab 50 m zwei.',
      distractorIds: ['restricted-stopped', 'not-under-command-making-way', 'constrained-by-draught'],
    },
    {
      id: 'constrained-by-draught',
      vesselType: 'Tiefgangbehindertes Fahrzeug',
      hull: 'cargoShip',
      lights: [...stackLights(cargoShip.signalStack, ['red', 'red', 'red']), ...cargoShipUnderwayLights],
      dayShapes: stackDayShapes(cargoShip.signalStack, ['cylinder']),
      rule: 'Dreimal Rot zusätzlich zu den Fahrtlichtern: Dieses Schiff kann das tiefe Wasser nicht verlassen.',
      dayRule: 'Am Tag erkennst du es an einem Zylinder.',
      wikiId: 'constrained-by-draught',
      distractorIds: ['restricted-making-way', 'not-under-command-making-way', 'dangerous-goods'],
    },
  ],
};
