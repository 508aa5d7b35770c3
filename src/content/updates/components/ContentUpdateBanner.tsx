import type { ReactNode } from 'react';

import { IconButton } from '@/ui/IconButton';
import { Notice } from '@/ui/Notice';

import { formatContentChanges } from '../contentChanges';
import { dismissContentChanges, useContentUpdate } from '../hooks/useContentUpdate';

export function ContentUpdateBanner(): ReactNode {
  const { isPending, unseenChanges } = useContentUpdate();
  if (isPending) {
    return (
      <Notice
        icon="cloud-download"
        title="Neue Inhalte geladen"
        message="Du siehst sie, sobald du deine laufende Prüfung oder Übung beendet hast."
      />
    );
  }
  if (!unseenChanges) return null;
  return (
    <Notice
      icon="cloud-done"
      title="Inhalte aktualisiert"
      message={`${formatContentChanges(unseenChanges)} Dein Lernstand bleibt erhalten.`}
      trailing={
        <IconButton
          icon="close"
          label="Hinweis zu neuen Inhalten schließen"
          color="primary"
          background="primaryContainer"
          onPress={dismissContentChanges}
        />
      }
    />
  );
}
