import type { Question } from '@/content/schema';
import type { Cards } from '@/progress/cardBox';
import { filterBookmarked, filterWrongList } from '@/progress/questionFilters';
import type { IconName } from '@/ui/Icon';
import type { Tone } from '@/ui/tokens';

export type ListKind = 'bookmarked' | 'wrong';

type ListDefinition = {
  title: string;
  /** The card flag that puts a question on the list. */
  flag: 'bookmarked' | 'inWrongList';
  filterQuestions: (questions: Question[], cards: Cards) => Question[];
  hint: string;
  emptyState: { icon: IconName; tone: Tone; title: string; message: string };
};

export const LIST_KINDS: ListKind[] = ['bookmarked', 'wrong'];

export const LIST_DEFINITIONS: Record<ListKind, ListDefinition> = {
  bookmarked: {
    title: 'Gemerkt',
    flag: 'bookmarked',
    filterQuestions: filterBookmarked,
    hint: 'Wische nach links, um eine Frage zu entfernen.',
    emptyState: {
      icon: 'bookmark',
      tone: 'primary',
      title: 'Noch nichts gemerkt',
      message: 'Tippe beim Üben auf das Lesezeichen, dann findest du die Frage hier wieder.',
    },
  },
  wrong: {
    title: 'Falsch',
    flag: 'inWrongList',
    filterQuestions: filterWrongList,
    hint: 'Nach zwei richtigen Antworten in Folge verlässt eine Frage die Liste. Du kannst sie auch nach links wischen.',
    emptyState: {
      icon: 'checkmark-done',
      tone: 'correct',
      title: 'Noch keine Fehler',
      message: 'Was du falsch beantwortest, sammeln wir hier zum Wiederholen.',
    },
  },
};
