import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { advanceTime, createLearnerServices, launchApp, pressButton, restartApp } from '../support/app';
import { sendFeedback, setOnline } from './support/feedbackActions';

async function launchWithUndeliveredMessage() {
  const services = createLearnerServices();
  services.backend.sendFeedback.mockRejectedValueOnce(new Error('Response has status 503, expected 200'));
  await launchApp('/feedback', services);
  await sendFeedback();
  return services;
}

it('acceptance check 12: queues feedback offline and sends it after reconnecting', async () => {
  const { backend, network } = await launchApp('/feedback');
  await setOnline(network, false);

  await sendFeedback();
  expect(screen.getByText('Wartet auf Verbindung')).toBeOnTheScreen();
  expect(backend.sendFeedback).not.toHaveBeenCalled();
  await setOnline(network, true);

  expect(screen.getByText('Gesendet')).toBeOnTheScreen();
  expect(backend.sendFeedback).toHaveBeenCalledTimes(1);
});

it('resends a queued message with the same id at the next launch', async () => {
  const services = await launchWithUndeliveredMessage();

  await restartApp(services, '/feedback');

  const [[firstAttempt], [secondAttempt]] = services.backend.sendFeedback.mock.calls;
  expect(secondAttempt).toEqual(firstAttempt);
  expect(screen.getByText('Gesendet')).toBeOnTheScreen();
});

it('resends a queued message on return to the foreground', async () => {
  const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
  await launchWithUndeliveredMessage();

  await act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(screen.getByText('Gesendet')).toBeOnTheScreen();
});

it('resends a queued message on request', async () => {
  await launchWithUndeliveredMessage();
  expect(screen.getByText('Noch nicht gesendet')).toBeOnTheScreen();

  await pressButton('Jetzt senden');

  expect(screen.getByText('Gesendet')).toBeOnTheScreen();
});

it('does not resend a sent message', async () => {
  const services = await launchApp('/feedback');
  await sendFeedback();

  await restartApp(services);

  expect(services.backend.sendFeedback).toHaveBeenCalledTimes(1);
});

it('sends a later message although an earlier one keeps failing', async () => {
  const { backend } = await launchWithUndeliveredMessage();
  backend.sendFeedback.mockRejectedValueOnce(new Error('Response has status 500, expected 200'));

  await pressButton('Neue Nachricht');
  await sendFeedback('Die zweite Nachricht');

  expect(screen.getAllByText(/^(Noch nicht gesendet|Gesendet)$/).map((label) => label.props.children)).toEqual([
    'Gesendet',
    'Noch nicht gesendet',
  ]);
});

it('sends a message that is submitted during a flush once that flush has ended', async () => {
  const { backend } = await launchApp('/feedback');
  const getSentTexts = (): string[] => backend.sendFeedback.mock.calls.map(([message]) => message.text);
  backend.sendFeedback.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 10_000, { status: 'accepted' })),
  );
  await sendFeedback('Die erste Nachricht');
  await pressButton('Neue Nachricht');
  await sendFeedback('Die zweite Nachricht');
  const textsDuringFlush = getSentTexts();

  await advanceTime(10_000);

  expect(textsDuringFlush).toEqual(['Die erste Nachricht']);
  expect(getSentTexts()).toEqual(['Die erste Nachricht', 'Die zweite Nachricht']);
});
