import { act, screen } from '@testing-library/react-native';

import { acquireContentLock } from '@/content/contentLock';
import { getCard } from '@/progress/cardBox';
import { examHistoryStore } from '@/progress/hooks/useExamHistory';

import { createNextBundle } from '../../../dev/backend/nextBundle';
import { publishBundle } from '../../feedback/support/mockBackend';
import { createMinimalBundle } from '../../server/support/fixtures';
import { advanceTime, createLearnerServices, launchApp, pressButton, restartApp } from '../../support/app';
import { createFinishedAttempt } from '../../support/attempts';
import { createCard } from '../../support/cards';

// 30 questions as version 7, and those plus S-96 as version 8.
const VERSION_7 = createMinimalBundle();
const VERSION_8 = createNextBundle(VERSION_7);

function createServicesWithUpdate(progress = {}) {
  const services = createLearnerServices({ loadBundledContent: () => VERSION_7, progress });
  publishBundle(services.backend, VERSION_8);
  return services;
}

describe('the banner on Home', () => {
  it('says what is new', async () => {
    await launchApp('/', createServicesWithUpdate());

    expect(screen.getByText('1 neue Frage. Dein Lernstand bleibt erhalten.')).toBeOnTheScreen();
  });

  it('stays dismissed after a restart', async () => {
    const services = await launchApp('/', createServicesWithUpdate());

    await pressButton('Hinweis zu neuen Inhalten schließen');
    await restartApp(services);

    expect(screen.queryByText('Inhalte aktualisiert')).toBeNull();
  });

  it('announces an update that waits for a running session', async () => {
    const releaseLock = acquireContentLock();
    await launchApp('/', createServicesWithUpdate());
    expect(screen.getByText('Neue Inhalte geladen')).toBeOnTheScreen();

    await act(async () => releaseLock());
    await advanceTime(10);

    expect(screen.getByText('Inhalte aktualisiert')).toBeOnTheScreen();
  });

  it('does not appear after a failed download', async () => {
    const services = createServicesWithUpdate();
    services.backend.downloadContentBundle.mockResolvedValue('<h1>Login</h1>');

    await launchApp('/', services);

    expect(screen.getByText('0 von 30 sicher')).toBeOnTheScreen();
    expect(screen.queryByText(/Inhalte/)).toBeNull();
  });
});

describe('the card of a removed question', () => {
  async function launchAndRemoveSecureQuestion() {
    const cards = { 'S-96': { ...getCard({}, 'S-96'), level: 3 } };
    const services = await launchApp('/', createServicesWithUpdate({ cards }));
    publishBundle(services.backend, { ...VERSION_7, contentVersion: 9 });
    await restartApp(services);
    return services;
  }

  it('is not counted', async () => {
    await launchAndRemoveSecureQuestion();

    expect(screen.getByText('0 von 30 sicher')).toBeOnTheScreen();
  });

  it('returns with its question', async () => {
    const services = await launchAndRemoveSecureQuestion();

    publishBundle(services.backend, { ...VERSION_8, contentVersion: 10 });
    await restartApp(services);

    expect(screen.getByText('1 von 31 sicher')).toBeOnTheScreen();
  });
});

it('keeps levels, bookmarks and attempts across an app update and a later content update', async () => {
  const cards = { 'B-1': createCard({ level: 3, bookmarked: true }) };
  const services = createLearnerServices({ isPremium: true, loadBundledContent: () => VERSION_7, progress: { cards } });
  services.storage.seedStore(examHistoryStore, { attempts: [createFinishedAttempt()] });
  await launchApp('/', services);

  const updatedServices = { ...services, loadBundledContent: () => VERSION_8 };
  await restartApp(updatedServices);
  publishBundle(services.backend, createNextBundle(VERSION_8));
  await restartApp(updatedServices);

  expect(screen.getByText('1 von 32 sicher')).toBeOnTheScreen();
  expect(screen.getByText('1 gemerkt')).toBeOnTheScreen();
  expect(screen.getByText('1 von 1 bestanden')).toBeOnTheScreen();
});
