import type { ReactNode } from 'react';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { HyphenatedText } from './HyphenatedText';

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
    <BottomSheet title={title} onClose={onCancel}>
      <HyphenatedText color="textSecondary">{message}</HyphenatedText>
      <Button label={confirmLabel} variant={isDestructive ? 'destructive' : 'primary'} onPress={onConfirm} />
      <Button label={cancelLabel} variant="plain" onPress={onCancel} />
    </BottomSheet>
  );
}
