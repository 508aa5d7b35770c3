import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './app';

// Testing Library recognises only the iOS switch by role, and the Android one holds its state in `on`.

export function isSwitchOn(label: string): boolean {
  const { value, on } = screen.getByLabelText(label).props;
  return value ?? on;
}

export async function setSwitch(label: string, value: boolean): Promise<void> {
  await act(async () => fireEvent(screen.getByLabelText(label), 'valueChange', value));
  await advanceTime(400);
}
