import { act, fireEvent, screen } from '@testing-library/react-native';

import { entitlementStore } from '@/premium/hooks/useEntitlement';
import { progressStore } from '@/progress/hooks/useProgress';

import { grantSubscription } from '../../dev/billing/fakeBilling';
import { advanceTime, createLearnerServices, launchApp, pressButton, pressElement, restartApp } from '../support/app';
import { returnToForeground } from '../support/foreground';
import { getAnswerButton, getQuestion } from '../support/questions';

const PRICE_TEXT = /4,99\s€ pro Monat/;
const BANNER_NAME = /^Ohne Limit lernen/;

function createQuotaServices(freeAnsweredCount: number) {
  return createLearnerServices({
    progress: { dailyLogs: { '2027-03-10': { answeredCount: freeAnsweredCount, freeAnsweredCount } } },
  });
}

async function openPaywall(billingState = {}) {
  const services = createLearnerServices();
  Object.assign(services.billing.state, billingState);
  return launchApp('/paywall', services);
}

async function answerTenthQuestion() {
  const services = await launchApp('/practice?ids=B-1,B-2', createQuotaServices(9));
  await pressElement(getAnswerButton(getQuestion('B-1'), 0));
  return services;
}

describe('free quota', () => {
  it('shows the feedback of the tenth answer', async () => {
    await answerTenthQuestion();

    expect(screen.getByText(getQuestion('B-1').explanation)).toBeVisible();
  });

  it('acceptance check 4: opens the paywall with its reason after the tenth answer', async () => {
    await answerTenthQuestion();
    await pressButton('Weiter');

    expect(screen.getByText(/10 Gratisfragen für heute sind beantwortet/)).toBeVisible();
  });

  it.each([
    ['/practice?ids=B-2', 'question'],
    ['/exam/sheet/2', 'sheet'],
    ['/search', 'search'],
  ])('guards the deep link %s', async (url, reason) => {
    await launchApp(url, createQuotaServices(10));

    expect(screen).toHavePathnameWithParams(`/paywall?reason=${reason}`);
  });

  it('stays locked after the paywall is closed', async () => {
    await launchApp('/practice?ids=B-2', createQuotaServices(10));
    await pressButton('Schließen');

    expect(screen.getByText('Tageslimit erreicht')).toBeVisible();
  });

  it('acceptance check 4: unlocks the open screen at local midnight', async () => {
    const services = createQuotaServices(10);
    services.clock.setTime('2027-03-10T23:59:50+01:00');
    await launchApp('/practice?ids=B-2', services);
    await pressButton('Schließen');
    expect(screen.queryByText(getQuestion('B-2').text)).toBeNull();

    await advanceTime(11_000);

    expect(screen.getByText(getQuestion('B-2').text)).toBeVisible();
  });

  it('does not count a premium answer', async () => {
    const services = await launchApp('/practice?ids=B-1', createLearnerServices({ isPremium: true }));
    await pressElement(getAnswerButton(getQuestion('B-1'), 0));

    expect(services.storage.readStore(progressStore).dailyLogs['2027-03-10'].freeAnsweredCount).toBe(0);
  });
});

describe('paywall', () => {
  it('opens from the house banner', async () => {
    await launchApp();
    await pressButton(BANNER_NAME);

    expect(screen.getByText(PRICE_TEXT)).toBeVisible();
  });

  it('continues with the next question after a purchase', async () => {
    await answerTenthQuestion();
    await pressButton('Weiter');
    await pressButton('Abonnieren');
    await pressButton('Weiterlernen');

    expect(screen.getByText(getQuestion('B-2').text)).toBeVisible();
  });

  it('offers no purchase while the price loads', async () => {
    await openPaywall({ billingDelayMs: 5000 });

    expect(screen.getByText('Preis wird geladen')).toBeVisible();
    expect(screen.queryByText('Abonnieren')).toBeNull();
  });

  it('times out the price request after 15 seconds', async () => {
    await openPaywall({ billingDelayMs: 60_000 });
    await advanceTime(15_000);

    expect(screen.getByText('Der Store ist nicht erreichbar')).toBeVisible();
  });

  it('loads the price on a retry', async () => {
    const { billing } = await openPaywall({ billingFault: 'unavailable' });
    billing.state.billingFault = null;
    await pressButton('Erneut versuchen');

    expect(screen.getByText(PRICE_TEXT)).toBeVisible();
  });

  it('buys once on a double tap', async () => {
    const { billing } = await openPaywall();
    const subscribe = jest.spyOn(billing, 'subscribe');
    const button = screen.getByRole('button', { name: 'Abonnieren' });

    await act(async () => {
      fireEvent.press(button, { nativeEvent: { pageX: 0, pageY: 0 } });
      fireEvent.press(button, { nativeEvent: { pageX: 0, pageY: 0 } });
    });

    expect(subscribe).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['cancelled', 'Es wurde nichts berechnet.'],
    ['failed', 'Das hat nicht geklappt'],
    ['unavailable', 'Der Store ist nicht erreichbar'],
    ['pending', 'Dein Kauf wartet auf Bestätigung'],
  ])('stays open without premium when the purchase is %s', async (billingFault, expectedMessage) => {
    const { billing, storage } = await openPaywall();
    billing.state.billingFault = billingFault;
    await pressButton('Abonnieren');

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(storage.readStore(entitlementStore).premium).toBe(false);
  });

  it('activates premium when a pending purchase is approved', async () => {
    const { billing, clock } = await openPaywall({ billingFault: 'pending' });
    await pressButton('Abonnieren');
    await act(async () => grantSubscription(billing.state, clock.getCurrentTime()));

    expect(screen.getByText('Premium ist aktiv')).toBeVisible();
  });

  it('shows a pending purchase when the paywall opens again', async () => {
    await openPaywall({ billingFault: 'pending' });
    await pressButton('Abonnieren');
    await pressButton('Verstanden');

    await pressButton(/^Ohne Limit lernen/);

    expect(screen.queryByRole('button', { name: 'Abonnieren' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Verstanden' })).toBeVisible();
  });

  it('restores a purchase', async () => {
    await openPaywall({ hasRestorablePurchase: true });
    await pressButton('Kauf wiederherstellen');

    expect(screen.getByText('Premium ist aktiv')).toBeVisible();
  });

  it('says when there is nothing to restore', async () => {
    await openPaywall();
    await pressButton('Kauf wiederherstellen');

    expect(screen.getByText('Kein aktives Abo gefunden')).toBeVisible();
  });
});

describe('entitlement', () => {
  function isPremiumShown(): boolean {
    screen.getByText('Moin!');
    return screen.queryByRole('button', { name: BANNER_NAME }) === null;
  }

  it('acceptance check 10: keeps all 15 sheets unlocked after a purchase and a restart in airplane mode', async () => {
    const services = await openPaywall();
    await pressButton('Abonnieren');
    act(() => services.network.setOnline(false));
    await restartApp(services, '/exams');

    expect(screen.getAllByRole('button', { name: /^Bogen \d+, noch nicht geschrieben$/ })).toHaveLength(15);
  });

  it.each([
    ['2027-04-13T08:59:00Z', true],
    ['2027-04-13T09:00:00Z', false],
  ])('with an unreachable store at %s is %s', async (time, expected) => {
    const services = createLearnerServices({ isPremium: true });
    services.billing.state.billingFault = 'unavailable';
    services.clock.setTime(time);
    await launchApp('/', services);

    expect(isPremiumShown()).toBe(expected);
  });

  it('ends at launch without grace when the store reports no subscription', async () => {
    const services = createLearnerServices({ isPremium: true });
    services.clock.setTime('2027-04-10T09:01:00Z');
    await launchApp('/', services);

    expect(isPremiumShown()).toBe(false);
  });

  it('is verified on return to the foreground', async () => {
    const { billing } = await launchApp('/', createLearnerServices({ isPremium: true }));
    jest.spyOn(billing, 'getEntitlement').mockResolvedValue({ premium: false, expiresAt: null });
    await returnToForeground();

    expect(isPremiumShown()).toBe(false);
  });

  it('returns after the grace period once the store confirms a renewal', async () => {
    const services = createLearnerServices({ isPremium: true });
    services.billing.state.subscriptionExpiresAt = '2027-05-10T09:00:00.000Z';
    services.clock.setTime('2027-04-20T09:00:00Z');
    services.network.setOnline(false);
    await launchApp('/', services);
    await act(async () => services.network.setOnline(true));

    expect(isPremiumShown()).toBe(true);
  });

  it('is not revoked by a verification that started before the purchase', async () => {
    const services = createLearnerServices();
    let resolveLaunchVerification = (_entitlement: object): void => {};
    jest
      .spyOn(services.billing, 'getEntitlement')
      .mockReturnValueOnce(new Promise((resolve) => (resolveLaunchVerification = resolve)));
    await launchApp('/paywall', services);
    await pressButton('Abonnieren');
    await act(async () => resolveLaunchVerification({ premium: false, expiresAt: null }));

    expect(screen.getByText('Premium ist aktiv')).toBeVisible();
  });
});
