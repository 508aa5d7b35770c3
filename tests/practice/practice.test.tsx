import { screen } from '@testing-library/react-native';

import { loadBundledContent } from '@/content/bundledContent';
import { progressStore } from '@/progress/hooks/useProgress';

import { advanceTime, createLearnerServices, launchApp, pressButton, pressElement, restartApp } from '../support/app';
import { createCard } from '../support/cards';
import { getAnswerButton, getQuestion } from '../support/questions';

const CORRECT_INDEX = 0;
const WRONG_INDEX = 1;
const DOUBLE_TAP_DELAY_MS = 120;

async function answerQuestion(questionId, answerIndex) {
  await pressElement(getAnswerButton(getQuestion(questionId), answerIndex));
}

function readCard(services, questionId) {
  return services.storage.readStore(progressStore).cards[questionId];
}

/** Content whose weather topic has only question S-261. */
function loadContentWithOneWeatherQuestion() {
  const bundle = loadBundledContent();
  return {
    ...bundle,
    questions: bundle.questions.filter(({ id, topicId }) => topicId !== 'weather' || id === 'S-261'),
  };
}

describe('practice', () => {
  it('acceptance check 1: shows four answers from the bundled content while offline', async () => {
    const services = createLearnerServices();
    services.network.setOnline(false);
    await launchApp('/', services);
    expect(screen.getByText('Offline')).toBeOnTheScreen();

    await pressButton('Jetzt loslegen');

    expect(screen.getAllByRole('button', { name: /^[A-D]: / })).toHaveLength(4);
  });

  it('acceptance check 2: raises a new card to level 1 and updates the topic', async () => {
    await launchApp('/topics', createLearnerServices({ loadBundledContent: loadContentWithOneWeatherQuestion }));
    await pressButton(/^Wetter, 0\s%/);

    await answerQuestion('S-261', CORRECT_INDEX);
    expect(screen.getByText('Neu → Stufe 1')).toBeOnTheScreen();
    await pressButton('Schließen');

    expect(screen.getByRole('button', { name: /^Wetter, 33\s%.*1 auf Stufe 1, 0 neu/ })).toBeOnTheScreen();
  });

  it('lowers a level 2 card to level 1 and puts it on the wrong list', async () => {
    const services = createLearnerServices({ progress: { cards: { 'B-8': createCard({ level: 2 }) } } });
    await launchApp('/practice?ids=B-8', services);

    await answerQuestion('B-8', WRONG_INDEX);

    expect(screen.getByText('Stufe 2 → 1')).toBeOnTheScreen();
    expect(readCard(services, 'B-8')).toMatchObject({ level: 1, inWrongList: true });
  });

  it('names the wrong and the correct answer in words', async () => {
    await launchApp('/practice?ids=B-8');

    await answerQuestion('B-8', WRONG_INDEX);

    const { answers } = getQuestion('B-8');
    expect(screen.getByRole('button', { name: /Richtige Antwort\.$/ })).toHaveTextContent(answers[0], { exact: false });
    expect(screen.getByRole('button', { name: /Falsche Antwort\.$/ })).toHaveTextContent(answers[1], { exact: false });
  });

  it('shows the explanation after an answer', async () => {
    await launchApp('/practice?ids=B-8');

    await answerQuestion('B-8', CORRECT_INDEX);

    expect(screen.getByText(getQuestion('B-8').explanation)).toBeOnTheScreen();
  });

  it('keeps three answers when the app is killed', async () => {
    const services = await launchApp('/practice?ids=B-1,B-2,B-3,B-4');
    for (const questionId of ['B-1', 'B-2']) {
      await answerQuestion(questionId, CORRECT_INDEX);
      await pressButton('Weiter');
    }
    await pressElement(getAnswerButton(getQuestion('B-3'), CORRECT_INDEX), 1);

    await restartApp(services);

    expect(screen.getByLabelText('Heute 3 von 20 Fragen beantwortet')).toBeOnTheScreen();
  });

  it('shows no promotion for a wrong first answer', async () => {
    await launchApp('/practice?ids=B-8');

    await answerQuestion('B-8', WRONG_INDEX);

    expect(screen.getByText('Stufe 1')).toBeOnTheScreen();
  });

  it('records one answer for a double tap', async () => {
    const services = await launchApp('/practice?ids=B-1,B-2');

    await pressElement(getAnswerButton(getQuestion('B-1'), CORRECT_INDEX), DOUBLE_TAP_DELAY_MS);
    await answerQuestion('B-1', CORRECT_INDEX);

    expect(readCard(services, 'B-1').correctStreak).toBe(1);
  });

  it('keeps the feedback when the second tap of a double tap hits "Weiter"', async () => {
    await launchApp('/practice?ids=B-1,B-2');

    await pressElement(getAnswerButton(getQuestion('B-1'), CORRECT_INDEX), DOUBLE_TAP_DELAY_MS);
    await pressButton('Weiter');

    expect(screen.getByText('Richtig')).toBeOnTheScreen();
  });

  it('leaves the next question unanswered after a double tap on "Weiter"', async () => {
    const services = await launchApp('/practice?ids=B-1,B-2');
    await answerQuestion('B-1', CORRECT_INDEX);

    await pressElement(screen.getByRole('button', { name: 'Weiter' }), DOUBLE_TAP_DELAY_MS);
    await answerQuestion('B-2', WRONG_INDEX);

    expect(readCard(services, 'B-2')).toBeUndefined();
  });

  it('asks a missed question again and ends with a summary', async () => {
    await launchApp('/practice?ids=B-1,B-2');

    for (const [questionId, answerIndex] of [
      ['B-1', WRONG_INDEX],
      ['B-2', CORRECT_INDEX],
      ['B-1', CORRECT_INDEX],
    ]) {
      await answerQuestion(questionId, answerIndex);
      await pressButton('Weiter');
    }

    expect(screen.getByText('2 von 3 Antworten richtig')).toBeOnTheScreen();
  });

  it('practises the mistakes from the summary', async () => {
    await launchApp('/practice?ids=B-1');
    await answerQuestion('B-1', WRONG_INDEX);
    await pressButton('Weiter');

    await pressButton('1 Fehler üben');

    expect(getAnswerButton(getQuestion('B-1'), CORRECT_INDEX)).toBeEnabled();
  });

  it('counts only the questions that the free quota allows', async () => {
    await launchApp('/practice');

    expect(screen.getByText('1 / 10')).toBeOnTheScreen();
  });

  it('shows the summary behind the paywall when the free quota ends the session', async () => {
    const dailyLogs = { '2027-03-10': { answeredCount: 9, freeAnsweredCount: 9 } };
    await launchApp('/practice?ids=B-1,B-2', createLearnerServices({ progress: { dailyLogs } }));
    await answerQuestion('B-1', CORRECT_INDEX);
    await pressButton('Weiter');

    await pressButton('Schließen');

    expect(screen.getByText('1 von 1 Antwort richtig')).toBeOnTheScreen();
  });

  it('stores a bookmark', async () => {
    const services = await launchApp('/practice?ids=B-1');

    await pressButton('Frage merken');

    expect(readCard(services, 'B-1')).toMatchObject({ bookmarked: true, level: 0 });
  });

  it('shows a message for a link to an unknown question', async () => {
    await launchApp('/practice?ids=S-999');

    expect(screen.getByText('Diese Fragen gibt es nicht')).toBeOnTheScreen();
  });

  it('shows a failed write and stores the answer once storage works again', async () => {
    const services = await launchApp('/practice?ids=B-1');
    services.storage.shouldFailWrite = () => true;
    await answerQuestion('B-1', CORRECT_INDEX);
    expect(screen.getByText('Speichern fehlgeschlagen')).toBeOnTheScreen();

    services.storage.shouldFailWrite = () => false;
    await advanceTime(2000);

    expect(screen.queryByText('Speichern fehlgeschlagen')).not.toBeOnTheScreen();
    expect(readCard(services, 'B-1').level).toBe(1);
  });
});
