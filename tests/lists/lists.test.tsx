import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { loadBundledContent } from '@/content/bundledContent';
import { progressStore } from '@/progress/hooks/useProgress';

import { advanceTime, createLearnerServices, launchApp, pressButton, pressElement } from '../support/app';
import { createCard } from '../support/cards';
import { getAnswerButton, getQuestion } from '../support/questions';

const LISTED_CARD = createCard({ level: 2, wrongCount: 3, inWrongList: true, bookmarked: true });

function launchWithCards(url, cards) {
  return launchApp(url, createLearnerServices({ progress: { cards } }));
}

function getRowTitles() {
  return screen.queryAllByText(/^Frage \d+ · /).map((caption) => caption.props.children);
}

async function removeByScreenReader(questionNumber) {
  const row = screen.getByRole('button', { name: new RegExp(`^Frage ${questionNumber}, `) });
  await act(async () => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'remove' } }));
  await advanceTime(400);
}

describe('lists', () => {
  it('acceptance check 3: shows a level 2 question at level 1 in the wrong list after a wrong answer', async () => {
    await launchWithCards('/practice?ids=B-8', { 'B-8': createCard({ level: 2 }) });
    await pressElement(getAnswerButton(getQuestion('B-8'), 1));
    await pressButton('Schließen');

    await pressButton(/^Listen, /);
    await pressButton('Falsch (1)', 'radio');

    expect(getRowTitles()).toEqual(['Frage 8 · Stufe 1']);
  });

  it.each([
    ['/lists', 'Noch nichts gemerkt'],
    ['/lists?list=wrong', 'Noch keine Fehler'],
  ])('leads from the empty list %s into practice', async (url, expectedTitle) => {
    await launchApp(url);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();

    await pressButton('Jetzt üben');

    expect(screen).toHavePathname('/practice');
  });

  it('practises only the questions of the selected topic', async () => {
    await launchWithCards('/lists', { 'B-8': LISTED_CARD, 'S-261': LISTED_CARD });
    await pressButton('Wetter', 'radio');

    await pressButton('1 Frage üben');

    expect(screen).toHaveSearchParams({ ids: 'S-261' });
  });

  it('shows all topics after the last question of the selected one is removed', async () => {
    await launchWithCards('/lists', { 'B-8': LISTED_CARD, 'S-261': LISTED_CARD });
    await pressButton('Wetter', 'radio');

    await removeByScreenReader(261);

    expect(getRowTitles()).toEqual(['Frage 8 · Stufe 2']);
  });

  it('hides a card whose question the content lacks', async () => {
    await launchWithCards('/lists', { 'S-999': LISTED_CARD });
    expect(screen.getByRole('radio', { name: 'Gemerkt (0)' })).toBeOnTheScreen();
  });

  it('keeps level and bookmark when a question is removed from the wrong list', async () => {
    const { storage } = await launchWithCards('/lists?list=wrong', { 'B-8': LISTED_CARD });

    await removeByScreenReader(8);

    expect(storage.readStore(progressStore).cards['B-8']).toMatchObject({
      level: 2,
      inWrongList: false,
      bookmarked: true,
    });
  });

  it('undoes removals in reverse order', async () => {
    await launchWithCards('/lists', { 'B-8': LISTED_CARD, 'B-9': LISTED_CARD });
    await pressButton('Liste bearbeiten');
    await pressButton('Frage 8 entfernen');
    await pressButton('Frage 9 entfernen');

    await pressButton('Rückgängig');
    expect(getRowTitles()).toEqual(['Frage 9 · Stufe 2']);
    await pressButton('Rückgängig');

    expect(getRowTitles()).toEqual(['Frage 8 · Stufe 2', 'Frage 9 · Stufe 2']);
  });

  it('mounts only the first rows of a list with 2850 questions', async () => {
    const questions = range(1, 2851).map((number) => ({ ...getQuestion('S-201'), id: `S-${number}` }));
    const bundle = { ...loadBundledContent(), questions };
    const cards = Object.fromEntries(questions.map(({ id }) => [id, LISTED_CARD]));

    await launchApp('/lists', createLearnerServices({ progress: { cards }, loadBundledContent: () => bundle }));

    expect(screen.getAllByTestId('thumbnail')).toHaveLength(6);
  });
});

describe('question review', () => {
  it('shows the solution of an answered question without using the quota', async () => {
    const { storage } = await launchWithCards('/lists', { 'B-8': LISTED_CARD });

    await pressButton(/^Frage 8, /);

    expect(screen.getByText(getQuestion('B-8').explanation)).toBeOnTheScreen();
    expect(storage.readStore(progressStore).dailyLogs).toEqual({});
  });

  it('updates the list after the bookmark is cleared', async () => {
    await launchWithCards('/lists', { 'B-8': LISTED_CARD });
    await pressButton(/^Frage 8, /);

    await pressButton('Nicht mehr merken');
    await pressButton('Zurück');

    expect(screen.getByText('Noch nichts gemerkt')).toBeOnTheScreen();
  });

  it('redirects a link to a new question into practice', async () => {
    await launchApp('/question/B-8');

    expect(screen).toHavePathname('/practice');
    expect(screen.queryByText(getQuestion('B-8').explanation)).toBeNull();
  });

  it('opens the paywall for a new question when the quota is used up', async () => {
    const dailyLogs = { '2027-03-10': { answeredCount: 10, freeAnsweredCount: 10 } };
    await launchApp('/question/B-8', createLearnerServices({ progress: { dailyLogs } }));
    expect(screen).toHavePathname('/paywall');
  });

  it('explains a link to an unknown question', async () => {
    await launchApp('/question/S-999');
    expect(screen.getByText('Diese Frage gibt es nicht')).toBeOnTheScreen();
  });
});
