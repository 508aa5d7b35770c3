import { groupBy } from 'es-toolkit/array/groupBy';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useContent } from '@/content/hooks/useContent';
import type { WikiArticle } from '@/content/schema';
import { getTopicIcon } from '@/content/topicIcons';
import { openArticle } from '@/questions/questionLinks';
import { GroupedList } from '@/ui/GroupedList';
import { IconButton } from '@/ui/IconButton';
import { Screen } from '@/ui/Screen';
import { TabHeader } from '@/ui/ScreenHeader';
import { Text } from '@/ui/Text';
import { ThumbnailRow } from '@/ui/ThumbnailRow';

import { TopicFilter } from './TopicFilter';

function ArticleRow({ article }: { article: WikiArticle }): ReactNode {
  const { images } = useContent();
  const { id, title, summary, imageRefs } = article;
  return (
    <ThumbnailRow label={`${title}, ${summary}`} svg={images[imageRefs[0]]} onPress={() => openArticle(id)}>
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="secondary" color="textSecondary">
        {summary}
      </Text>
    </ThumbnailRow>
  );
}

export function WikiIndexScreen(): ReactNode {
  const { topics, wikiArticles } = useContent();
  const [selectedTopicId, setSelectedTopicId] = useState<string>();
  const articlesByTopicId = groupBy(wikiArticles, (article) => article.topicId);
  const topicsWithArticles = topics.filter((topic) => topic.id in articlesByTopicId);
  const sections = topicsWithArticles
    .filter((topic) => selectedTopicId === undefined || topic.id === selectedTopicId)
    .map(({ id, title }) => ({ key: id, title, icon: getTopicIcon(id), data: articlesByTopicId[id] }));
  const searchButton = <IconButton icon="search" label="Suchen" onPress={() => router.navigate('/search')} />;
  return (
    <Screen presentation="tab" isScrollable={false} header={<TabHeader title="Wiki" trailing={searchButton} />}>
      <TopicFilter topics={topicsWithArticles} selectedTopicId={selectedTopicId} onChange={setSelectedTopicId} />
      <GroupedList
        key={selectedTopicId}
        sections={sections}
        renderRow={(article) => <ArticleRow article={article} />}
      />
    </Screen>
  );
}
