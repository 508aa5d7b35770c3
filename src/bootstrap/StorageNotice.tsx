import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissCorruptRecordNotice, useStorageStatus } from '@/storage/storageStatus';
import { IconButton } from '@/ui/IconButton';
import { Notice } from '@/ui/Notice';
import { ScreenOffsetContext } from '@/ui/Screen';
import { spacing } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/useAnnouncement';

/** Shows storage problems above `children` without covering them. */
export function StorageNotice({ children }: { children: ReactNode }): ReactNode {
  const { hasWriteError, hasCorruptRecord } = useStorageStatus();
  const insets = useSafeAreaInsets();
  const [noticeHeight, setNoticeHeight] = useState(0);
  const isVisible = hasWriteError || hasCorruptRecord;
  useAnnouncement(hasWriteError ? 'Speichern fehlgeschlagen' : undefined);
  return (
    <>
      {isVisible && (
        <View
          role="alert"
          onLayout={({ nativeEvent }) => setNoticeHeight(nativeEvent.layout.height)}
          style={[styles.container, { paddingTop: insets.top + spacing.sm }]}
        >
          {hasWriteError ? (
            <Notice
              icon="warning"
              maxFontSizeMultiplier={1.2}
              tone="incorrect"
              title="Speichern fehlgeschlagen"
              message="Wir versuchen es weiter. Schaffe Speicherplatz, bevor du die App beendest."
            />
          ) : (
            <Notice
              icon="warning"
              maxFontSizeMultiplier={1.2}
              tone="highlight"
              title="Gespeicherte Daten waren beschädigt"
              message="Ein Teil ließ sich nicht lesen. Eine Kopie davon bleibt auf dem Gerät. Du kannst weiterlernen."
              trailing={
                <IconButton
                  icon="close"
                  label="Hinweis schließen"
                  color="highlight"
                  background="highlightContainer"
                  onPress={dismissCorruptRecordNotice}
                />
              }
            />
          )}
        </View>
      )}
      <SafeAreaInsetsContext value={isVisible ? { ...insets, top: 0 } : insets}>
        <ScreenOffsetContext value={isVisible ? noticeHeight : 0}>{children}</ScreenOffsetContext>
      </SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: spacing.lg } });
