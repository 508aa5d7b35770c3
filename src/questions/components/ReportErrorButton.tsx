import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/ui/Button';

export function ReportErrorButton({ questionId }: { questionId: string }): ReactNode {
  return (
    <Button
      label="Fehler melden"
      icon="flag-outline"
      variant="plain"
      isCompact
      style={styles.button}
      onPress={() => router.navigate({ pathname: '/feedback', params: { questionId } })}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'center' } });
