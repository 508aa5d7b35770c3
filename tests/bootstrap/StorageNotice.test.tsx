import { fireEvent, render, screen } from '@testing-library/react-native';
import { KeyboardAvoidingView } from 'react-native';

import { StorageNotice } from '@/bootstrap/StorageNotice';
import { storageStatus } from '@/storage/storageStatus';
import { Screen } from '@/ui/Screen';

it('adds its height to the keyboard offset of the screen beneath it', () => {
  storageStatus.hasWriteError = true;
  render(
    <StorageNotice>
      <Screen>{null}</Screen>
    </StorageNotice>,
  );

  fireEvent(screen.getByText('Speichern fehlgeschlagen'), 'layout', { nativeEvent: { layout: { height: 130 } } });

  expect(screen.UNSAFE_getByType(KeyboardAvoidingView).props.keyboardVerticalOffset).toBe(130);
});
