import { drawBarrel, drawBuoy } from '../families/buoys';
import { drawLockSignal, type LockSignal } from '../families/lights';
import { MARKINGS } from '../families/markings';
import { drawSign } from '../families/signs';
import { translateMarkup } from '../svg';
import { createCentredCell, createMastCell, createSignCell, createStandingCell } from './cells';
import { createGridDiagram, type Cell } from './grid';

const SIGN_PANEL_HEIGHT = 84;
const MAST_PANEL_HEIGHT = 116;

function createLockCell(signal: LockSignal, ...captionLines: string[]): Cell {
  return createCentredCell(translateMarkup(drawLockSignal(signal), 0, 0, 0.8), 'night', ...captionLines);
}

function drawProhibitionSigns(): string {
  return createGridDiagram([
    {
      panelHeight: SIGN_PANEL_HEIGHT,
      cells: [
        createSignCell('noOvertaking', 'Überholen', 'verboten'),
        createSignCell('noMeeting', 'Begegnen', 'verboten'),
        createSignCell('noWash', 'Sog und Wellen', 'vermeiden'),
      ],
    },
    {
      panelHeight: SIGN_PANEL_HEIGHT,
      cells: [
        createSignCell('noAnchoring', 'Ankern', 'verboten'),
        createSignCell('noMooring', 'Festmachen', 'verboten'),
        createSignCell('noBerthing', 'Liegen', 'verboten'),
      ],
    },
    {
      panelHeight: MAST_PANEL_HEIGHT,
      cells: [
        createMastCell('protectedInstallation', 'day', 'Schutzbedürftige Anlage', 'Roter Zylinder'),
        createMastCell('protectedInstallation', 'night', 'Bei Nacht', 'Weiß-Rot-Weiß'),
      ],
    },
  ]);
}

function drawMandatoryAndInformationSigns(): string {
  const soundSign = translateMarkup(drawSign('soundLongBlast'), 0, -8, 0.54);
  const cellRows = [
    [
      createSignCell('keepDistance', 'Abstand halten', 'hier 40 m zur Tafel'),
      createSignCell('speedLimit', 'Tempolimit', 'hier 12 km/h'),
    ],
    [
      createSignCell('stop', 'Anhalten', 'vor Brücke oder Schleuse'),
      createCentredCell(soundSign, 'day', 'Schallsignal geben', 'hier ein langer Ton'),
    ],
    [
      createSignCell('waterSkiing', 'Wasserski', 'erlaubt'),
      createSignCell('personalWatercraft', 'Wassermotorrad', 'erlaubt'),
      createSignCell('endOfRestriction', 'Ende', 'von Gebot', 'oder Verbot'),
    ],
  ];
  return createGridDiagram(cellRows.map((cells) => ({ panelHeight: SIGN_PANEL_HEIGHT, cells })));
}

function drawLockSignals(): string {
  const cells = [
    createLockCell({ colour: 'red', arrangement: 'horizontal' }, 'Geschlossen', 'bitte warten'),
    createLockCell({ colour: 'red', arrangement: 'vertical' }, 'Gesperrt', 'auf Dauer'),
    createLockCell({ colour: 'green', arrangement: 'horizontal' }, 'Einfahrt frei', 'Gegenverkehr', 'gesperrt'),
  ];
  return createGridDiagram([{ panelHeight: 116, cells }]);
}

function drawClosures(): string {
  const prohibitedAreaBuoys =
    translateMarkup(drawBarrel('yellow', 'red'), -20, 0, 0.62) +
    translateMarkup(drawBuoy({ body: 'pole', ...MARKINGS.prohibitedArea }), 38, 0);
  return createGridDiagram([
    {
      panelHeight: MAST_PANEL_HEIGHT,
      cells: [
        createMastCell('closure', 'day', 'Dauernde Sperrung', 'Ball, zwei Kegel'),
        createMastCell('closure', 'night', 'Bei Nacht', 'Rot-Grün-Weiß'),
      ],
    },
    {
      panelHeight: MAST_PANEL_HEIGHT,
      cells: [
        createMastCell('obstruction', 'day', 'Behinderung', 'Zwei Bälle, ein Kegel'),
        createMastCell('obstruction', 'night', 'Bei Nacht', 'Rot-Rot-Grün'),
      ],
    },
    {
      panelHeight: MAST_PANEL_HEIGHT,
      cells: [
        createSignCell('noEntry', 'Durchfahrt', 'verboten'),
        createStandingCell(drawBuoy({ body: 'lightBuoy', ...MARKINGS.special }), 116, 'day', 'Sondergebiet', 'Gelb'),
        createStandingCell(prohibitedAreaBuoys, 116, 'day', 'Sperrgebiet', 'Gelb mit Rot'),
      ],
    },
  ]);
}

export function drawSignOverviews(): Record<string, string> {
  return {
    'prohibition-signs': drawProhibitionSigns(),
    'mandatory-and-information-signs': drawMandatoryAndInformationSigns(),
    'locks-and-bridges': drawLockSignals(),
    closures: drawClosures(),
  };
}
