// Lights and signal stacks of the hulls that appear in more than one scenario.
import { createAnchorLight, createMastheadLight, createSidelights, createSternLight, type Stack } from './lights';

const cargoSignalStack: Stack = { top: [4, 36.5, 0], spacing: 5.5 };

export const cargoShip = {
  foreMastheadLight: createMastheadLight([38, 20, 0]),
  aftMastheadLight: createMastheadLight([-34, 42, 0]),
  sideAndSternLights: [...createSidelights([-29, 14.5, 9]), createSternLight([-52, 8, 0])],
  foreAnchorLight: createAnchorLight([38, 20, 0]),
  aftAnchorLight: createAnchorLight([-51.5, 11, 0]),
  signalStack: cargoSignalStack,
};

/** Both masthead lights, sidelights and stern light. */
export const cargoShipUnderwayLights = [
  cargoShip.foreMastheadLight,
  cargoShip.aftMastheadLight,
  ...cargoShip.sideAndSternLights,
];
