import { act, fireEvent, screen } from '@testing-library/react-native';

import { createLearnerServices, launchApp, pressButton } from '../support/app';
import { createCard } from '../support/cards';
import { getQuestion } from '../support/questions';

describe('search', () => {
  async function searchFor(query, cards = {}) {
    await launchApp('/search', createLearnerServices({ isPremium: true, progress: { cards } }));
    await act(async () => fireEvent.changeText(screen.getByLabelText('Suchbegriff'), query));
  }

  it('opens the paywall without premium', async () => {
    await launchApp('/wiki');
    await pressButton('Suchen');
    expect(screen).toHavePathname('/paywall');
  });

  it('highlights the match in a result', async () => {
    await searchFor('beaufort');
    expect(screen.getAllByTestId('search-match')[0]).toHaveTextContent('Beaufort');
  });

  it('shows the matching passage of an article body', async () => {
    await searchFor('mayday');
    expect(screen.getByRole('button', { name: /^Notsignale, Das Wort MAYDAY, dreimal/ })).toBeOnTheScreen();
  });

  it('opens the review of an answered question', async () => {
    await searchFor('Frage 142', { 'S-142': createCard({ level: 1 }) });
    await pressButton(/^Frage 142, Stufe 1/);
    expect(screen.getByText(getQuestion('S-142').explanation)).toBeOnTheScreen();
  });

  it('offers an example query if nothing matches', async () => {
    await searchFor('(*\\');
    expect(screen.getByText('Nichts gefunden')).toBeOnTheScreen();

    await pressButton('Radeffekt');

    expect(screen.getByRole('button', { name: /^Der Radeffekt, / })).toBeOnTheScreen();
  });

  it('returns to the initial state when the query is cleared', async () => {
    await searchFor('anker');
    await pressButton('Eingabe löschen');
    expect(screen.getByText('Fragen und Wiki durchsuchen')).toBeOnTheScreen();
  });
});
