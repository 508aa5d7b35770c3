import type { ReactNode } from 'react';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';

type ConfirmDialogProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Visible while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Abbrechen',
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  return (
    <BottomSheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            maxFontSizeMultiplier={1.4}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="plain" maxFontSizeMultiplier={1.4} onPress={onCancel} />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
    </BottomSheet>
  );
}
