import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { loadBundledContent } from '@/content/bundledContent';

import { advanceTime, createLearnerServices, launchApp, pressButton, pressElement } from '../support/app';
import { getAnswerButton, getQuestion } from '../support/questions';

function getArticle(articleId) {
  return loadBundledContent().wikiArticles.find((article) => article.id === articleId);
}

function launchWithArticle(article) {
  const bundle = { ...loadBundledContent(), wikiArticles: [article] };
  return launchApp(`/wiki/${article.id}`, createLearnerServices({ loadBundledContent: () => bundle }));
}

function getActiveSymbolId() {
  return screen.queryByTestId(/^active-symbol/)?.props.testID;
}

describe('wiki', () => {
  it('opens an article from the index of a topic', async () => {
    await launchApp('/wiki');
    await pressButton('Wetter', 'radio');
    expect(screen.queryByText('Ankern')).toBeNull();

    await pressButton(/^Die Beaufortskala, /);

    expect(screen.getByText(getArticle('beaufort-scale').mnemonic)).toBeOnTheScreen();
  });

  it('renders headings, emphasis, lists and diagrams from Markdown', async () => {
    const bodyMarkdown = '## Regel **35** (c)\n\nEin **Wort**.\n\n1. Erstens\n2. Zweitens\n\n![Ein Anker](anchoring)';
    await launchWithArticle({ ...getArticle('anchoring'), bodyMarkdown });

    expect(screen.getByRole('heading', { name: 'Regel 35 (c)' })).toBeOnTheScreen();
    expect(screen.getByText('Wort')).toHaveStyle({ fontFamily: 'Inter-SemiBold' });
    expect(screen.getByText('2.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Abbildung: Ein Anker' })).toBeOnTheScreen();
  });

  it('returns from the article to the answered question', async () => {
    await launchApp('/practice?ids=B-8');
    await pressElement(getAnswerButton(getQuestion('B-8'), 1));
    await pressButton('Wiki');
    expect(screen.getByRole('button', { name: /^Frage 8, Stufe 1: / })).toBeOnTheScreen();

    await pressButton('Zurück');

    expect(screen.getByText('Leider falsch')).toBeOnTheScreen();
  });

  it("practises the article's questions", async () => {
    await launchApp('/wiki/cardinal-marks');
    await pressButton('8 Fragen üben');
    expect(screen.getByText('1 / 8')).toBeOnTheScreen();
  });

  it('links an article on lights to the simulator', async () => {
    await launchApp('/wiki/fishing-vessels');
    await pressButton(/^Lichter-Simulator, /);
    expect(screen).toHavePathname('/lights/fishing');
  });

  it('links a chartwork article to the navigation task', async () => {
    await launchWithArticle({ ...getArticle('anchoring'), id: 'chartwork-example' });
    await pressButton('In der Karte üben');
    expect(screen).toHavePathname('/chartwork');
  });

  it('explains a link to an unknown article', async () => {
    await launchApp('/wiki/unknown');
    expect(screen.getByText('Diesen Artikel gibt es nicht')).toBeOnTheScreen();
  });
});

describe('sound signals', () => {
  const PLAY_LABEL = 'Signal anhören: kurz, lang, kurz';

  async function startSignal() {
    const { soundPlayer } = await launchApp('/practice?ids=S-141,S-124');
    await pressButton(PLAY_LABEL);
    return soundPlayer;
  }

  it('has no play button on a question without a signal', async () => {
    await launchApp('/practice?ids=B-8');
    expect(screen.queryByRole('button', { name: /anhören/ })).toBeNull();
  });

  it('separates adjacent symbols in an answer', async () => {
    await launchApp('/practice?ids=S-124');
    expect(screen.getByText('▬▬●')).toHaveStyle({ letterSpacing: 3 });
  });

  it('highlights each symbol while its tone sounds', async () => {
    const soundPlayer = await startSignal();
    const activeSymbolIds = [getActiveSymbolId()];
    for (const durationMs of [900, 700, 6000]) {
      await advanceTime(durationMs);
      activeSymbolIds.push(getActiveSymbolId());
    }

    expect(activeSymbolIds).toEqual(['active-symbol-0', undefined, 'active-symbol-1', 'active-symbol-2']);
    expect(soundPlayer.play).toHaveBeenCalledTimes(3);
  });

  it('offers the signal again after its end', async () => {
    await startSignal();
    await advanceTime(9000);
    expect(screen.getByRole('button', { name: PLAY_LABEL })).toBeOnTheScreen();
  });

  async function sendAppToBackground() {
    const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
    await act(async () => listeners.forEach(([, listener]) => listener('background')));
  }

  async function answerAndPress(buttonName) {
    await pressElement(getAnswerButton(getQuestion('S-141'), 0));
    await pressButton(buttonName);
  }

  it.each([
    ['a second tap', () => pressButton(/^Signal stoppen/)],
    ['closing the screen', () => pressButton('Schließen')],
    ['the next question', () => answerAndPress('Weiter')],
    ['opening the article', () => answerAndPress('Wiki')],
    ['leaving the app', sendAppToBackground],
  ])('stops on %s', async (_name, interruptPlayback) => {
    const soundPlayer = await startSignal();

    await interruptPlayback();
    await advanceTime(3000);

    expect(soundPlayer.stop).toHaveBeenCalledTimes(1);
    expect(soundPlayer.play).toHaveBeenCalledTimes(1);
  });

  it('plays one signal at a time', async () => {
    await launchApp('/wiki/sound-signals');
    await pressButton(/^Langer Ton.* anhören/);
    await pressButton(/^Kurzer Ton.* anhören/);
    expect(screen.getByRole('button', { name: /stoppen/ })).toHaveAccessibleName(/^Kurzer Ton/);
  });
});
