import type { ScenarioDefinition } from './definition';
import { cargoShipUnderwayLights } from './fittings';
import { createAllRoundLight, createMastheadLight, createSidelights, createSternLight } from './lights';

const yachtSideAndSternLights = [...createSidelights([4.2, 1.7, 0.9]), createSternLight([-5.8, 1.7, 0])];
const tricolourLights = [...createSidelights([1, 13, 0.3]), createSternLight([1, 13, 0])].map((light) => ({
  ...light,
  name: 'Dreifarbenlaterne',
}));

const POWER_DAY_RULE = 'Am Tag braucht ein Maschinenfahrzeug in Fahrt keinen Signalkörper.';
const SAILING_DAY_RULE = 'Wer nur segelt, setzt am Tag keinen Signalkörper.';

export const powerAndSail: ScenarioDefinition = {
  id: 'power-and-sail',
  title: 'Motor und Segel',
  configurations: [
    {
      id: 'power-under-50',
      vesselType: 'Maschinenfahrzeug unter 50 m',
      hull: 'motorBoat',
      lights: [
        createMastheadLight([0.3, 5.5, 0]),
        ...createSidelights([-0.6, 2.9, 1.8]),
        createSternLight([-7, 1.9, 0]),
      ],
      rule: 'Unter 50 m genügt ein Topplicht, dazu kommen Seitenlichter und Hecklicht.',
      dayRule: POWER_DAY_RULE,
      wikiId: 'power-vessel-lights',
      distractorIds: ['anchored-under-50', 'not-under-command-making-way', 'public-service'],
    },
    {
      id: 'power-over-50',
      vesselType: 'Maschinenfahrzeug ab 50 m',
      hull: 'cargoShip',
      lights: cargoShipUnderwayLights,
      rule: 'Ab 50 m ist ein zweites Topplicht Pflicht: Es steht achtern und höher als das vordere.',
      dayRule: POWER_DAY_RULE,
      wikiId: 'power-vessel-lights',
      distractorIds: ['power-under-50', 'anchored-over-100', 'constrained-by-draught'],
    },
    {
      id: 'sailing-sidelights',
      vesselType: 'Segelfahrzeug mit Seitenlichtern und Hecklicht',
      hull: 'sailingYacht',
      lights: yachtSideAndSternLights,
      rule: 'Unter Segeln bleibt das Topplicht aus: Du siehst nur Seitenlichter oder das Hecklicht.',
      dayRule: SAILING_DAY_RULE,
      wikiId: 'sailing-vessel-lights',
      distractorIds: ['sailing-under-power', 'sailing-white-light', 'not-under-command-making-way'],
    },
    {
      id: 'sailing-tricolour',
      vesselType: 'Segelfahrzeug mit Dreifarbenlaterne',
      hull: 'sailingYacht',
      lights: tricolourLights,
      rule: 'Segler unter 20 m dürfen Rot, Grün und Weiß in einer Laterne im Masttopp vereinen.',
      dayRule: SAILING_DAY_RULE,
      wikiId: 'sailing-vessel-lights',
      distractorIds: ['sailing-under-power', 'sailing-white-light', 'not-under-command-stopped'],
    },
    {
      id: 'sailing-under-power',
      vesselType: 'Segelfahrzeug mit laufendem Antrieb',
      hull: 'sailingYacht',
      lights: [createMastheadLight([1, 7.5, 0]), ...yachtSideAndSternLights],
      dayShapes: [{ kind: 'coneDown', position: [5.2, 4.6, 0] }],
      rule: 'Schiebt der Motor mit, gilt der Segler als Maschinenfahrzeug und schaltet das Topplicht ein.',
      dayRule: 'Am Tag hängt im Vorschiff ein Kegel mit der Spitze nach unten.',
      wikiId: 'sailing-vessel-lights',
      distractorIds: ['sailing-sidelights', 'sailing-white-light', 'not-under-command-making-way'],
    },
    {
      id: 'sailing-white-light',
      vesselType: 'Segelfahrzeug unter 12 m mit Ersatzlicht',
      hull: 'sailingYacht',
      lights: [createAllRoundLight('white', [1, 13, 0])],
      rule: 'Kann ein Segler unter 12 m die KVR-Lichter nicht setzen, verlangt die SeeSchStrO ein weißes Rundumlicht.',
      dayRule: SAILING_DAY_RULE,
      wikiId: 'sailing-vessel-lights',
      distractorIds: ['sailing-tricolour', 'sailing-under-power', 'aground-under-50'],
    },
  ],
};
