import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '../../support/app';

export const FEEDBACK_TEXT = 'Bitte mehr Fragen zu Gezeiten.';

export async function typeFeedback(text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Deine Nachricht'), text);
  await advanceTime(10);
}

export async function sendFeedback(text = FEEDBACK_TEXT): Promise<void> {
  await typeFeedback(text);
  await pressButton('Senden');
}

export async function setOnline(network: { setOnline(isOnline: boolean): void }, isOnline: boolean): Promise<void> {
  await act(async () => network.setOnline(isOnline));
  await advanceTime(10);
}
