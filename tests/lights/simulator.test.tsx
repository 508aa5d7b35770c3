import { act, fireEvent, screen } from '@testing-library/react-native';

import { contentLock } from '@/content/contentLock';
import { preferencesStore } from '@/preferences/hooks/usePreferences';

import { createLearnerServices, launchApp, pressButton, pressElement } from '../support/app';
import { getAnswerButton, getQuestion } from '../support/questions';
import { getConfig } from './configs';

// Jest has no GL context, so these tests see the flat scene, as a phone without working GL does.
const HIDDEN = { includeHiddenElements: true };

async function layOutScene() {
  const layout = { x: 0, y: 100, width: 390, height: 320 };
  await act(async () => fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout } }));
}

async function openSimulator(scenarioId, configId) {
  const services = await launchApp(`/lights/${scenarioId}?configId=${configId}`);
  await layOutScene();
  return services;
}

async function selectOption(configId) {
  await pressElement(screen.getByText(getConfig(configId).vesselType));
}

/** Answers a task of the towing scenario, whose tasks share their options, from the lights that the scene describes. */
async function answerTowingTask() {
  const description = screen.getByRole('img').props['aria-label'];
  const prefix = description.includes('rot-weiß-rot') ? 'restricted-' : '';
  await selectOption(`${prefix}tow-${description.includes('weiß-weiß-weiß') ? 'over' : 'up-to'}-200`);
  await pressButton('Weiter');
}

async function finishTowingRoundWithOneMistake() {
  await openSimulator('towing', 'tow-over-200');
  await selectOption('tow-up-to-200');
  await pressButton('Weiter');
  for (let taskIndex = 0; taskIndex < 4; taskIndex++) await answerTowingTask();
}

describe('lights simulator', () => {
  it('acceptance check 9: opens on the configuration of the question', async () => {
    await launchApp('/practice?ids=S-103');
    await pressElement(getAnswerButton(getQuestion('S-103'), 0));

    await pressButton('Lichter-Simulator');
    await selectOption('restricted-making-way');

    expect(screen).toHavePathname('/lights/hampered');
    expect(screen.getByText('Richtig erkannt')).toBeOnTheScreen();
  });

  it('opens a scenario from the list', async () => {
    await launchApp('/lights');
    await pressButton('Fischer, 4 Fahrzeuge');
    expect(screen.getByText('0 von 4 erkannt')).toBeOnTheScreen();
  });

  it('shows the correct vessel, the rule and the chosen option after a mistake', async () => {
    await openSimulator('power-and-sail', 'power-over-50');
    await selectOption('power-under-50');

    expect(screen.getByRole('heading', { name: 'Maschinenfahrzeug ab 50 m' })).toBeOnTheScreen();
    expect(screen.getByText(getConfig('power-over-50').rule)).toBeOnTheScreen();
    expect(screen.getByText('Deine Antwort: Maschinenfahrzeug unter 50 m')).toBeOnTheScreen();
  });

  it('names the lights only after the answer', async () => {
    await openSimulator('power-and-sail', 'power-over-50');
    expect(screen.queryByText('Topplicht', HIDDEN)).toBeNull();

    await selectOption('power-over-50');

    expect(screen.getAllByText('Topplicht', HIDDEN)).toHaveLength(2);
  });

  it('explains the day shapes in the daylight view', async () => {
    await openSimulator('hampered', 'constrained-by-draught');
    await selectOption('constrained-by-draught');
    await pressButton('Bei Tag ansehen');
    expect(screen.getByText('Am Tag erkennst du es an einem Zylinder.')).toBeOnTheScreen();
  });

  it('links to the wiki article', async () => {
    await openSimulator('fishing', 'fishing-stopped');
    await selectOption('fishing-stopped');
    await pressButton('Im Wiki nachlesen');
    expect(screen).toHavePathname('/wiki/fishing-vessels');
  });

  it('rotates by button to dead ahead, where both sidelights show', async () => {
    // Random numbers near 1 leave a shuffle unchanged, so the task starts at the first bearing, 25 degrees.
    await launchApp(
      '/lights/power-and-sail?configId=power-under-50',
      createLearnerServices({ getRandomNumber: () => 0.999 }),
    );

    await pressButton('Ansicht nach links drehen');

    expect(screen.getByRole('img')).toHaveAccessibleName('Von vorn. Lichter von links nach rechts: grün, weiß, rot.');
  });

  it('draws the lights flat without GL', async () => {
    await openSimulator('hampered', 'not-under-command-stopped');
    expect(screen.getAllByTestId('flat-light-red', HIDDEN)).toHaveLength(2);
  });

  it('names the colours and stores the switch', async () => {
    const services = await openSimulator('hampered', 'restricted-stopped');
    await pressButton('Farben benennen', 'switch');

    expect(screen.getByText('rot-weiß-rot', HIDDEN)).toBeOnTheScreen();
    expect(services.storage.readStore(preferencesStore).namesLightColours).toBe(true);
  });

  it('ends the round once the missed configuration is recognised too', async () => {
    await finishTowingRoundWithOneMistake();
    expect(screen.getByText('3 von 4 beim ersten Versuch')).toBeOnTheScreen();
  });

  it('starts a new round from the summary', async () => {
    await finishTowingRoundWithOneMistake();
    await pressButton('Noch einmal');
    expect(screen.getByText('0 von 4 erkannt')).toBeOnTheScreen();
  });

  it('defers content updates while it is open', async () => {
    await openSimulator('fishing', 'fishing-stopped');
    expect(contentLock.holderCount).toBe(1);
  });

  it.each([
    ['/lights/submarines', 'Dieses Szenario gibt es nicht'],
    ['/lights/fishing?configId=tow-over-200', 'Dieses Fahrzeug gibt es hier nicht'],
  ])('explains the unknown link %s', async (url, expectedMessage) => {
    await launchApp(url);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});
