import { screen } from '@testing-library/react-native';

import { chartworkStore } from '@/chartwork/hooks/useChartwork';
import { loadBundledContent } from '@/content/bundledContent';
import { preferencesStore } from '@/preferences/hooks/usePreferences';
import { entitlementStore } from '@/premium/hooks/useEntitlement';
import { examHistoryStore } from '@/progress/hooks/useExamHistory';
import { progressStore } from '@/progress/hooks/useProgress';

import { createLearnerServices, launchApp, pressButton } from '../support/app';
import { createFinishedAttempt } from '../support/attempts';
import { createCard } from '../support/cards';
import { setSwitch } from '../support/switches';

describe('preferences', () => {
  it('applies the chosen theme to native controls', async () => {
    const { appearance } = await launchApp('/settings');
    await pressButton('Dunkel', 'radio');

    expect(appearance.applyTheme).toHaveBeenLastCalledWith('dark');
  });

  it('stores the daily goal', async () => {
    const { storage } = await launchApp('/settings');
    await pressButton('Tagesziel verringern');

    expect(storage.readStore(preferencesStore).dailyGoal).toBe(15);
  });

  it('stores the inland licence', async () => {
    const { storage } = await launchApp('/settings');
    await setSwitch('Ich habe den SBF Binnen', true);

    expect(storage.readStore(preferencesStore).holdsInlandLicence).toBe(true);
  });
});

describe('subscription', () => {
  it('shows the end of the paid period', async () => {
    await launchApp('/settings', createLearnerServices({ isPremium: true }));

    expect(screen.getByText('Bezahlt bis 10.04.2027')).toBeVisible();
  });

  it('does not show an estimated date', async () => {
    const services = createLearnerServices();
    jest
      .spyOn(services.billing, 'getEntitlement')
      .mockResolvedValue({ premium: true, expiresAt: '2027-04-10T09:00:00.000Z', isExpiryEstimated: true });
    await launchApp('/settings', services);

    expect(screen.getByText('Monatsabo')).toBeVisible();
  });

  it("opens the store's subscription page", async () => {
    const { billing } = await launchApp('/settings');
    const manage = jest.spyOn(billing, 'manage').mockResolvedValue();
    await pressButton('Abo verwalten');

    expect(manage).toHaveBeenCalledTimes(1);
  });

  it('restores a purchase', async () => {
    const { billing } = await launchApp('/settings');
    billing.state.hasRestorablePurchase = true;
    await pressButton('Kauf wiederherstellen');

    expect(screen.getByText('Premium ist aktiv')).toBeVisible();
  });
});

describe('reset', () => {
  async function openResetDialog() {
    const progress = {
      cards: { 'B-1': createCard({ level: 3, bookmarked: true }) },
      dailyLogs: {
        '2027-03-09': { answeredCount: 20, freeAnsweredCount: 10 },
        '2027-03-10': { answeredCount: 7, freeAnsweredCount: 7 },
      },
    };
    const services = await launchApp('/settings', createLearnerServices({ isPremium: true, progress }));
    await pressButton('Lernstand zurücksetzen');
    return services.storage;
  }

  it('changes nothing when it is cancelled', async () => {
    const storage = await openResetDialog();
    await pressButton('Abbrechen');

    expect(storage.readStore(progressStore).cards['B-1'].level).toBe(3);
  });

  it("clears cards and logs but keeps today's used quota", async () => {
    const storage = await openResetDialog();
    await pressButton('Lernstand löschen');

    const { cards, dailyLogs } = storage.readStore(progressStore);
    expect({ cards, dailyLogs }).toEqual({
      cards: {},
      dailyLogs: { '2027-03-10': { answeredCount: 0, freeAnsweredCount: 7 } },
    });
  });

  it('clears the exam history', async () => {
    const services = createLearnerServices();
    services.storage.seedStore(examHistoryStore, { attempts: [createFinishedAttempt()] });
    await launchApp('/settings', services);
    await pressButton('Lernstand zurücksetzen');
    await pressButton('Lernstand löschen');

    expect(services.storage.readStore(examHistoryStore).attempts).toEqual([]);
  });

  it('clears the chartwork results', async () => {
    const services = createLearnerServices();
    services.storage.seedStore(chartworkStore, { completedCount: 2, passedCount: 1 });
    await launchApp('/settings', services);
    await pressButton('Lernstand zurücksetzen');
    await pressButton('Lernstand löschen');

    expect(services.storage.readStore(chartworkStore)).toMatchObject({ completedCount: 0, passedCount: 0 });
  });

  it('keeps the entitlement', async () => {
    const storage = await openResetDialog();
    await pressButton('Lernstand löschen');

    expect(storage.readStore(entitlementStore).premium).toBe(true);
  });
});

describe('licences', () => {
  it('lists a font with its licence', async () => {
    await launchApp('/settings/sources');
    await pressButton(/^Lizenzen/);

    expect(screen.getByRole('button', { name: 'Inter, OFL-1.1' })).toBeVisible();
  });

  it('shows the copyright after a tap on a row', async () => {
    await launchApp('/settings/licences');
    await pressButton('Deutsche Trennmuster, MIT');

    expect(screen.getByText(/^Copyright .* Werner Lemberg/)).toBeVisible();
  });

  it('shows the licence text of a scoped package', async () => {
    await launchApp('/settings/licence?id=%40ungap%2Fstructured-clone');

    expect(screen.getByText(/^THE SOFTWARE IS PROVIDED "AS IS".*PERFORMANCE OF THIS SOFTWARE\.$/)).toBeVisible();
  });

  it('reports an unknown package', async () => {
    await launchApp('/settings/licence?id=unknown');

    expect(screen.getByText('Diese Lizenz gibt es nicht')).toBeVisible();
  });
});

describe('about', () => {
  it.each([
    ['training', 'Übungsfassung'],
    ['official', 'Amtlicher Wortlaut, Stand 01.08.2023'],
  ])('names the %s edition', async (edition, expectedName) => {
    await launchApp(
      '/settings',
      createLearnerServices({ loadBundledContent: () => ({ ...loadBundledContent(), edition }) }),
    );

    expect(screen.getByText(expectedName)).toBeVisible();
  });

  it.each([
    ['Impressum', /Musterweg 1\s00000 Musterstadt/],
    ['Datenschutz', /kontakt@example\.org/],
    ['Nutzungsbedingungen', /Anbieter ist Beispielbetrieb/],
    ['Quellen und Lizenzen', /www\.elwis\.de/],
  ])('opens %s', async (title, expectedText) => {
    await launchApp('/settings');
    await pressButton(title);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('opens feedback', async () => {
    await launchApp('/settings');
    await pressButton('Feedback senden');

    expect(screen).toHavePathname('/feedback');
  });
});
