import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createLearnerServices, launchApp, pressButton, restartApp } from '../support/app';
import { FEEDBACK_TEXT, sendFeedback, typeFeedback } from './support/feedbackActions';

describe('submitting', () => {
  it('sends the chosen category with the trimmed text', async () => {
    const { backend } = await launchApp('/feedback');

    await pressButton('Sonstiges', 'radio');
    await sendFeedback('  Die App hilft mir sehr.\n');

    expect(backend.sendFeedback.mock.calls).toEqual([
      [
        {
          id: expect.any(String),
          category: 'other',
          text: 'Die App hilft mir sehr.',
          createdAt: expect.stringMatching(/^2027-03-10T09:00:/),
        },
      ],
    ]);
    expect(screen.getByText('Danke für dein Feedback!')).toBeOnTheScreen();
  });

  it('attaches the question that it was opened from', async () => {
    const { backend } = await launchApp('/feedback?questionId=S-142');
    expect(screen.getByText('Zu Frage 142')).toBeOnTheScreen();

    await sendFeedback();

    expect(backend.sendFeedback.mock.calls[0][0]).toMatchObject({ category: 'questionError', questionId: 'S-142' });
  });

  it('ignores an unknown question id', async () => {
    const { backend } = await launchApp('/feedback?questionId=X-1');

    await sendFeedback();

    expect(backend.sendFeedback.mock.calls[0][0].questionId).toBeUndefined();
  });

  it('starts the next message with an empty field', async () => {
    await launchApp('/feedback');
    await sendFeedback();

    await pressButton('Neue Nachricht');

    expect(screen.getByLabelText('Deine Nachricht')).toHaveDisplayValue('');
  });
});

describe('length', () => {
  it('counts the characters without surrounding whitespace', async () => {
    await launchApp('/feedback');

    await typeFeedback(' Grüße \n');

    expect(screen.getByText('5 von 2.000 Zeichen')).toBeOnTheScreen();
  });

  it.each([
    [9, 'Schreib bitte mindestens 10 Zeichen.'],
    [2003, 'Kürze deinen Text bitte um 3 Zeichen.'],
  ])('explains why it does not send %d characters', async (length, expectedMessage) => {
    const { backend } = await launchApp('/feedback');

    await sendFeedback('a'.repeat(length));

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(backend.sendFeedback).not.toHaveBeenCalled();
  });

  it('shows no error for a short text before the first submit', async () => {
    await launchApp('/feedback');

    await typeFeedback('Moin');

    expect(screen.queryByText(/mindestens/)).toBeNull();
  });
});

describe('unsubmitted text', () => {
  it('survives a restart', async () => {
    const services = await launchApp('/feedback');
    await typeFeedback(FEEDBACK_TEXT);

    await restartApp(services, '/feedback');

    expect(screen.getByLabelText('Deine Nachricht')).toHaveDisplayValue(FEEDBACK_TEXT);
  });

  it('does not appear under another question', async () => {
    const services = await launchApp('/feedback?questionId=S-142');
    await typeFeedback(FEEDBACK_TEXT);

    await restartApp(services, '/feedback?questionId=S-143');

    expect(screen.getByLabelText('Deine Nachricht')).toHaveDisplayValue('');
  });
});

describe('a rejected message', () => {
  async function launchWithRejectedMessage(field = 'text') {
    const services = createLearnerServices();
    services.backend.sendFeedback.mockResolvedValueOnce({ status: 'rejected', field });
    await launchApp('/feedback?questionId=S-142', services);
    await sendFeedback();
    return services;
  }

  it('stays visible and is not resent at launch', async () => {
    const services = await launchWithRejectedMessage();

    await restartApp(services, '/feedback');

    expect(screen.getByText('Nicht angenommen')).toBeOnTheScreen();
    expect(services.backend.sendFeedback).toHaveBeenCalledTimes(1);
  });

  it('is replaced by its edited version', async () => {
    const { backend } = await launchWithRejectedMessage();

    await pressButton('Bearbeiten');
    expect(screen.getByLabelText('Deine Nachricht')).toHaveDisplayValue(FEEDBACK_TEXT);
    await sendFeedback('Die zweite Fassung');

    expect(backend.sendFeedback.mock.calls[1][0]).toMatchObject({ text: 'Die zweite Fassung', questionId: 'S-142' });
    expect(screen.queryByText('Nicht angenommen')).toBeNull();
  });

  it('is resent without a question id that the server rejected', async () => {
    const { backend } = await launchWithRejectedMessage('questionId');

    await pressButton('Bearbeiten');
    await pressButton('Senden');

    expect(backend.sendFeedback.mock.calls[1][0].questionId).toBeUndefined();
  });

  it("returns from its editor to the form on Android's back button", async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await launchWithRejectedMessage();
    await pressButton('Bearbeiten');
    const [, handleBackPress] = addEventListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(screen.getByText('Nicht angenommen')).toBeOnTheScreen();
  });

  it('is deleted only after a confirmation', async () => {
    await launchWithRejectedMessage();

    await pressButton('Löschen');
    expect(screen.getByText(FEEDBACK_TEXT)).toBeOnTheScreen();
    await pressButton('Nachricht löschen');

    expect(screen.queryByText(FEEDBACK_TEXT)).toBeNull();
  });
});
