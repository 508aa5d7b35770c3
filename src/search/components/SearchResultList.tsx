import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContent } from '@/content/hooks/useContent';
import type { Question, WikiArticle } from '@/content/schema';
import { getCard } from '@/progress/cardBox';
import { useProgress } from '@/progress/hooks/useProgress';
import { formatCount } from '@/ui/format';
import { GroupedList } from '@/ui/GroupedList';

import { parseQuestionNumber } from '../queryTerms';
import { isQuestion, searchContent } from '../searchContent';
import { SearchPrompt } from './SearchPrompt';
import { ArticleResultRow, QuestionResultRow } from './SearchResultRow';

type SearchResultListProps = { query: string; onSelectQuery: (query: string) => void };

export function SearchResultList({ query, onSelectQuery }: SearchResultListProps): ReactNode {
  const content = useContent();
  const { cards } = useProgress();
  const insets = useSafeAreaInsets();
  const { questions, articles, bodyMatches, patterns } = searchContent(content, query);

  if (questions.length + articles.length + bodyMatches.length === 0) {
    return (
      <SearchPrompt
        icon="telescope"
        title="Nichts gefunden"
        message={`Zu „${query}“ passt keine Frage und kein Artikel. Versuch es mit einem kürzeren oder anderen Wort.`}
        onSelectQuery={onSelectQuery}
      />
    );
  }

  const articleSection = { key: 'articles', title: `${articles.length} Artikel`, data: articles };
  const questionSection = {
    key: 'questions',
    title: formatCount(questions.length, 'Frage', 'Fragen'),
    data: questions,
  };
  const bodyMatchSection = {
    key: 'bodyMatches',
    title: `Im Text von ${formatCount(bodyMatches.length, 'Artikel', 'Artikeln')}`,
    data: bodyMatches,
  };
  const isNumberQuery = parseQuestionNumber(query) !== undefined;
  const leadingSections = isNumberQuery ? [questionSection, articleSection] : [articleSection, questionSection];
  return (
    <GroupedList<Question | WikiArticle>
      // A new query starts at the top.
      key={query}
      sections={[...leadingSections, bodyMatchSection]}
      bottomInset={insets.bottom}
      renderRow={(record) =>
        isQuestion(record) ? (
          <QuestionResultRow question={record} level={getCard(cards, record.id).level} patterns={patterns} />
        ) : (
          <ArticleResultRow article={record} patterns={patterns} isBodyMatch={bodyMatches.includes(record)} />
        )
      }
    />
  );
}
