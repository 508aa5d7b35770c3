import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { preferencesStore } from '@/preferences/hooks/usePreferences';

import { createLearnerServices, launchApp, pressButton, restartApp } from '../support/app';
import { createCard } from '../support/cards';
import { createTestServices } from '../support/testServices';

const PROGRESS_KEY = 'seeklar.progress';

async function finishOnboarding() {
  while (!screen.queryByText('Moin!')) await pressButton(/^(Weiter|Nicht jetzt|Noch kein Termin)$/);
}

describe('onboarding', () => {
  it('stores the licence and the daily goal', async () => {
    const { storage } = await launchApp('/', createTestServices());

    await pressButton('Los geht’s');
    await pressButton(/^Ja, den habe ich/, 'radio');
    await pressButton('Weiter');
    await pressButton('Tagesziel erhöhen');
    await finishOnboarding();

    expect(storage.readStore(preferencesStore)).toMatchObject({ holdsInlandLicence: true, dailyGoal: 25 });
  });

  it('appears only on the first launch', async () => {
    const services = await launchApp('/', createTestServices());
    await pressButton('Los geht’s');
    await finishOnboarding();

    await restartApp(services);

    expect(screen.getByText('Moin!')).toBeOnTheScreen();
  });

  it("returns to the previous step on Android's back button", async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await launchApp('/', createTestServices());
    await pressButton('Los geht’s');
    const [, handleBackPress] = addEventListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(screen.getByRole('button', { name: 'Los geht’s' })).toBeOnTheScreen();
  });

  it('comes before a deep link', async () => {
    await launchApp('/practice', createTestServices());

    expect(screen.getByRole('button', { name: 'Los geht’s' })).toBeOnTheScreen();
  });
});

describe('startup', () => {
  async function launchWithFailingRead() {
    const services = createLearnerServices({ progress: { cards: { 'B-1': createCard({ level: 3 }) } } });
    services.storage.shouldFailRead = (key) => key === PROGRESS_KEY;
    jest.spyOn(services.storage, 'setItem');
    return launchApp('/', services);
  }

  async function launchWithProgressRecord(recordText) {
    const services = createLearnerServices();
    services.storage.items.set(PROGRESS_KEY, recordText);
    return launchApp('/', services);
  }

  it('writes nothing after a failed read', async () => {
    const { storage } = await launchWithFailingRead();

    expect(screen.getByText('Dein Lernstand ließ sich nicht laden')).toBeOnTheScreen();
    expect(storage.setItem).not.toHaveBeenCalled();
  });

  it('loads the progress when the retry succeeds', async () => {
    const { storage } = await launchWithFailingRead();
    storage.shouldFailRead = () => false;

    await pressButton('Erneut versuchen');

    expect(screen.getByText('1 von 285 sicher')).toBeOnTheScreen();
  });

  it('keeps a copy of a corrupt record and tells the learner', async () => {
    const { storage } = await launchWithProgressRecord('{"version":1,"val');

    const backupKey = [...storage.items.keys()].find((key) => key.startsWith(`${PROGRESS_KEY}.corrupt.`));
    expect(storage.items.get(backupKey)).toBe('{"version":1,"val');
    expect(screen.getByText('Gespeicherte Daten waren beschädigt')).toBeOnTheScreen();
  });

  it('leaves a record of a newer format untouched', async () => {
    const { storage } = await launchWithProgressRecord('{"version":2,"value":{}}');

    expect(storage.items.get(PROGRESS_KEY)).toBe('{"version":2,"value":{}}');
    expect(screen.getByText('Bitte aktualisiere Seeklar')).toBeOnTheScreen();
  });

  it('shows a German screen for an unknown route', async () => {
    await launchApp('/unknown');

    expect(screen.getByText('Diese Seite gibt es nicht')).toBeOnTheScreen();
  });

  it('shows the error screen when a screen fails to render', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const getRandomNumber = () => {
      throw new Error('Simulated render failure');
    };

    await launchApp('/practice', createLearnerServices({ getRandomNumber }));

    expect(screen.getByText('Da ist etwas schiefgegangen')).toBeOnTheScreen();
  });
});
