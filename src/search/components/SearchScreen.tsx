import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useContent } from '@/content/hooks/useContent';
import { isResourceAllowed } from '@/premium/access';
import { LockedState } from '@/premium/components/LockedState';
import { useAccess } from '@/premium/hooks/useAccess';
import { IconButton } from '@/ui/IconButton';
import { closeScreen } from '@/ui/navigation';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { spacing } from '@/ui/tokens';
import { useIdleCallback } from '@/ui/useIdleCallback';

import { prepareSearchIndex } from '../searchContent';
import { SearchField } from './SearchField';
import { SearchPrompt } from './SearchPrompt';
import { SearchResultList } from './SearchResultList';

export function SearchScreen(): ReactNode {
  const isAllowed = isResourceAllowed(useAccess(), { kind: 'search' });
  const [query, setQuery] = useState('');
  // The field shows each keystroke before the results render.
  const deferredQuery = useDeferredValue(query.trim());

  const content = useContent();
  // Builds the index after the first frame, so that it delays neither the screen nor the first keystroke.
  useIdleCallback(() => {
    if (isAllowed) prepareSearchIndex(content);
  });

  if (!isAllowed) {
    return (
      <Screen header={<ScreenHeader title="Suche" />}>
        <LockedState kind="search" />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={
        <Row style={styles.header}>
          <IconButton icon="chevron-back" label="Zurück" onPress={closeScreen} />
          <SearchField query={query} onChange={setQuery} />
        </Row>
      }
    >
      {deferredQuery === '' ? (
        <SearchPrompt
          icon="search"
          title="Fragen und Wiki durchsuchen"
          message="Gib einen Begriff, einen Wortteil oder die Nummer einer Frage ein."
          onSelectQuery={setQuery}
        />
      ) : (
        <SearchResultList query={deferredQuery} onSelectQuery={setQuery} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm } });
