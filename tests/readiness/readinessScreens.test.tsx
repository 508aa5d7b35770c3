import { screen } from '@testing-library/react-native';

import { preferencesStore } from '@/preferences/hooks/usePreferences';
import { NEW_CARD } from '@/progress/cardBox';

import { advanceTime, createLearnerServices, launchApp, pressButton } from '../support/app';
import { getQuestion } from '../support/questions';
import { createTestServices } from '../support/testServices';
import { createCard, createCards } from './support';

function launchWithExamDate(examDate, isPremium = true) {
  return launchApp('/', createLearnerServices({ isPremium, preferences: { examDate } }));
}

describe('readiness', () => {
  it('opens from Home with an encouraging first day', async () => {
    await launchApp();
    await pressButton(/^Prüfungsreife, geschätzt <\s1\s%$/);

    expect(screen.getByText('Leinen los!')).toBeOnTheScreen();
  });

  it('starts practice in the topic that gains most', async () => {
    const cards = createCards(({ topicId }) => (topicId === 'weather' ? NEW_CARD : createCard(5, 1)));
    await launchApp('/progress', createLearnerServices({ progress: { cards } }));
    await pressButton('Thema üben');

    expect(screen.getByText(/^Frage \d+ · Wetter$/)).toBeOnTheScreen();
  });

  it('continues with a faded secure question before a lower level that is fresh', async () => {
    const cards = { ...createCards(() => createCard(5, 1)), 'S-100': createCard(1, 0), 'S-142': createCard(3, 200) };
    await launchApp('/', createLearnerServices({ progress: { cards } }));
    await pressButton('Weiterlernen');

    expect(screen.getByText(getQuestion('S-142').answers[0])).toBeOnTheScreen();
  });
});

describe('the exam date', () => {
  it('is stored from onboarding', async () => {
    const { storage } = await launchApp('/', createTestServices());
    for (const label of ['Los geht’s', 'Weiter', 'Weiter']) await pressButton(label);
    await pressButton('Samstag, 27. März 2027', 'radio');

    expect(storage.readStore(preferencesStore).examDate).toBe('2027-03-27');
  });

  it('cannot be a past day', async () => {
    await launchApp('/settings');
    await pressButton(/^Prüfungstermin/);

    expect(screen.getByRole('radio', { name: 'Dienstag, 9. März 2027' })).toBeDisabled();
  });

  it('sets the suggested daily goal on request', async () => {
    const { storage } = await launchWithExamDate('2027-04-09');
    await pressButton('Tagesziel auf 60 setzen');

    expect(storage.readStore(preferencesStore).dailyGoal).toBe(60);
  });

  it('tells a free learner that the quota falls short', async () => {
    await launchWithExamDate('2027-04-09', false);

    expect(screen.getByText(/Die 10 Gratisfragen am Tag reichen dafür wohl nicht/)).toBeOnTheScreen();
  });

  it('counts down at midnight', async () => {
    const { clock } = await launchWithExamDate('2027-03-11');
    clock.setTime('2027-03-11T00:00:00+01:00');
    await advanceTime(1000);

    expect(screen.getByText('Heute ist Prüfung')).toBeOnTheScreen();
  });

  it('can be removed once it has passed', async () => {
    await launchWithExamDate('2027-02-01');
    await pressButton('Termin ändern');
    await pressButton('Termin entfernen');

    expect(screen.queryByText('Dein Termin ist vorbei')).toBeNull();
  });
});
