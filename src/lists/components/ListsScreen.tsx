import { router } from 'expo-router';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useContent } from '@/content/hooks/useContent';
import { getCard } from '@/progress/cardBox';
import { useProgress } from '@/progress/hooks/useProgress';
import { openPractice } from '@/questions/questionLinks';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { formatCount } from '@/ui/format';
import { GroupedList } from '@/ui/GroupedList';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';
import { IsInteractiveContext } from '@/ui/Touchable';
import { TopicFilter } from '@/wiki/components/TopicFilter';

import { useListRemoval } from '../hooks/useListRemoval';
import { LIST_DEFINITIONS, LIST_KINDS, type ListKind } from '../listDefinitions';
import { RemovableRow } from './RemovableRow';

function UndoBar({ message, onUndo }: { message: string; onUndo: () => void }): ReactNode {
  return (
    <Row>
      <Text variant="secondary" maxFontSizeMultiplier={1.3} style={styles.undoMessage}>
        {message}
      </Text>
      <Button label="Rückgängig" variant="secondary" isCompact maxFontSizeMultiplier={1.3} onPress={onUndo} />
    </Row>
  );
}

export function ListsScreen({ initialKind }: { initialKind: ListKind }): ReactNode {
  const { questions, topics } = useContent();
  const { cards } = useProgress();
  const [kind, setKind] = useState(initialKind);
  const [selectedTopicId, setSelectedTopicId] = useState<string>();
  const [isEditing, setIsEditing] = useState(false);
  // Swipe handlers cost more than the rows, so the first frame shows static rows and a background render adds them.
  const areRowsInteractive = useDeferredValue(true, false);
  const { removalMessage, removeQuestion, undoRemoval } = useListRemoval(kind);

  const { filterQuestions, hint, emptyState } = LIST_DEFINITIONS[kind];
  const listQuestions = filterQuestions(questions, cards);
  const listTopics = topics.filter((topic) => listQuestions.some((question) => question.topicId === topic.id));
  // A selected topic without questions on this list falls back to all topics.
  const topicId = listTopics.find((topic) => topic.id === selectedTopicId)?.id;
  const visibleQuestions = listQuestions.filter((question) => topicId === undefined || question.topicId === topicId);
  const isEmpty = listQuestions.length === 0;

  const tabOptions = LIST_KINDS.map((value) => {
    const list = LIST_DEFINITIONS[value];
    return { value, label: `${list.title} (${list.filterQuestions(questions, cards).length})` };
  });
  const editButton = (
    <IconButton
      icon={isEditing ? 'checkmark' : 'create-outline'}
      label={isEditing ? 'Fertig' : 'Liste bearbeiten'}
      onPress={() => setIsEditing(!isEditing)}
    />
  );
  const footer = (
    <>
      {removalMessage !== undefined && <UndoBar message={removalMessage} onUndo={undoRemoval} />}
      {isEmpty ? (
        <Button label="Jetzt üben" onPress={() => router.navigate('/practice')} />
      ) : (
        <Button
          label={`${formatCount(visibleQuestions.length, 'Frage', 'Fragen')} üben`}
          onPress={() => openPractice(visibleQuestions)}
        />
      )}
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Listen" trailing={!isEmpty && editButton} />}
      footer={footer}
    >
      <View style={styles.tabs}>
        <SegmentedControl label="Liste" options={tabOptions} value={kind} onChange={setKind} />
      </View>
      {listTopics.length > 1 && (
        <TopicFilter topics={listTopics} selectedTopicId={topicId} onChange={setSelectedTopicId} />
      )}
      {isEmpty ? (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <EmptyState {...emptyState} />
        </ScrollView>
      ) : (
        <IsInteractiveContext value={areRowsInteractive}>
          <GroupedList
            key={`${kind}/${topicId}`}
            sections={[{ key: kind, data: visibleQuestions }]}
            renderRow={(question) => (
              <RemovableRow
                question={question}
                level={getCard(cards, question.id).level}
                isEditing={isEditing}
                onRemove={() => removeQuestion(question)}
              />
            )}
            footer={
              <Text variant="secondary" color="textSecondary" isCentered>
                {hint}
              </Text>
            }
          />
        </IsInteractiveContext>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  emptyContent: { flexGrow: 1, paddingHorizontal: spacing.lg },
  undoMessage: { flex: 1 },
});
