import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { ApplicationRoot } from '@/bootstrap/ApplicationRoot';
import { preferencesStore } from '@/preferences/hooks/usePreferences';
import { entitlementStore } from '@/premium/hooks/useEntitlement';
import { progressStore } from '@/progress/hooks/useProgress';

import { createTestServices } from './testServices';

/** Services of a learner who has finished onboarding. `progress` and `preferences` are stored before launch. */
export function createLearnerServices({ isPremium = false, preferences = {}, progress = {}, ...overrides } = {}) {
  const services = createTestServices(overrides);
  services.storage.seedStore(preferencesStore, { hasCompletedOnboarding: true, ...preferences });
  services.storage.seedStore(progressStore, progress);
  if (isPremium) {
    const expiresAt = '2027-04-10T09:00:00.000Z';
    services.billing.state.subscriptionExpiresAt = expiresAt;
    services.storage.seedStore(entitlementStore, { premium: true, expiresAt });
  }
  return services;
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the real app with the real router at `url`. */
export async function launchApp(url = '/', services = createLearnerServices()) {
  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <ApplicationRoot services={services}>{children}</ApplicationRoot>,
  });
  await advanceTime(0);
  await advanceTime(500);
  return services;
}

/** Ends the app without notice, as a killed process does. Only `services` survives. */
export function killApp() {
  screen.unmount();
}

export async function restartApp(services, url = '/') {
  killApp();
  await launchApp(url, services);
}

/** Taps an element. The default delay is longer than a double tap. */
export async function pressElement(element, delayMs = 400) {
  await act(async () => fireEvent.press(element, { nativeEvent: { pageX: 0, pageY: 0 } }));
  await advanceTime(delayMs);
}

export async function pressButton(name, role = 'button') {
  await pressElement(screen.getByRole(role, { name }));
}
