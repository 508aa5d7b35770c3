export type BuoyType =
  'starboard' | 'port' | 'safeWater' | 'north' | 'east' | 'south' | 'west' | 'isolatedDanger' | 'special';

type BuoyTypeDescription = {
  /** Printed below the symbol; bands are listed from top to bottom. */
  colourCode: string;
  colour: string;
  topmark: string;
  meaning: string;
};

export const NO_TOPMARK = 'Keines';

/** IALA region A. */
export const BUOY_TYPES: Record<BuoyType, BuoyTypeDescription> = {
  starboard: {
    colourCode: 'G',
    colour: 'Grün',
    topmark: 'Grüner Kegel, Spitze oben',
    meaning: 'Steuerbordseite des Fahrwassers, von See kommend',
  },
  port: {
    colourCode: 'R',
    colour: 'Rot',
    topmark: 'Roter Zylinder',
    meaning: 'Backbordseite des Fahrwassers, von See kommend',
  },
  safeWater: {
    colourCode: 'RW',
    colour: 'Rot-weiß senkrecht gestreift',
    topmark: 'Roter Ball',
    meaning: 'Ansteuerung oder Mitte eines Fahrwassers',
  },
  north: {
    colourCode: 'BY',
    colour: 'Oben schwarz, unten gelb',
    topmark: 'Zwei Kegel, Spitzen oben',
    meaning: 'Gefahrenstelle: nördlich der Tonne passieren',
  },
  east: {
    colourCode: 'BYB',
    colour: 'Schwarz mit gelbem Band',
    topmark: 'Zwei Kegel, Spitzen voneinander',
    meaning: 'Gefahrenstelle: östlich der Tonne passieren',
  },
  south: {
    colourCode: 'YB',
    colour: 'Oben gelb, unten schwarz',
    topmark: 'Zwei Kegel, Spitzen unten',
    meaning: 'Gefahrenstelle: südlich der Tonne passieren',
  },
  west: {
    colourCode: 'YBY',
    colour: 'Gelb mit schwarzem Band',
    topmark: 'Zwei Kegel, Spitzen zueinander',
    meaning: 'Gefahrenstelle: westlich der Tonne passieren',
  },
  isolatedDanger: {
    colourCode: 'BRB',
    colour: 'Schwarz mit rotem Band',
    topmark: 'Zwei schwarze Bälle',
    meaning: 'Einzelgefahr: an allen Seiten passierbar',
  },
  special: {
    colourCode: 'Y',
    colour: 'Gelb',
    topmark: 'Gelbes liegendes Kreuz',
    meaning: 'Sonderzeichen, etwa für eine Reede oder Messstelle',
  },
};
