import type { Href } from 'expo-router';

import { useContent } from '@/content/hooks/useContent';
import { countPassedSheets } from '@/exam/results';
import { usePreferences } from '@/preferences/hooks/usePreferences';
import { FREE_SHEET_NUMBER, isResourceAllowed } from '@/premium/access';
import { useAccess } from '@/premium/hooks/useAccess';
import { useExamHistory } from '@/progress/hooks/useExamHistory';
import { useProgress } from '@/progress/hooks/useProgress';
import { summarizeLevels } from '@/progress/levelSummary';
import { getDefaultVariant } from '@/progress/passRule';
import { filterBookmarked, filterWrongList } from '@/progress/questionFilters';
import { formatCount } from '@/ui/format';
import type { IconName } from '@/ui/Icon';

export type HomeDestination = { icon: IconName; title: string; subtitle: string; href: Href; isLocked?: boolean };

export function useHomeDestinations(): HomeDestination[] {
  const { questions, sheets } = useContent();
  const { cards } = useProgress();
  const access = useAccess();
  const passedCount = countPassedSheets(useExamHistory(), getDefaultVariant(usePreferences().holdsInlandLicence));
  const isSearchLocked = !isResourceAllowed(access, { kind: 'search' });
  const wrongCount = filterWrongList(questions, cards).length;
  return [
    {
      icon: 'albums',
      title: 'Üben',
      subtitle: `${summarizeLevels(questions, cards).secureCount} von ${questions.length} sicher`,
      href: '/topics',
    },
    {
      icon: 'fitness',
      title: 'Schwachstellen',
      subtitle: wrongCount > 0 ? formatCount(wrongCount, 'offener Fehler', 'offene Fehler') : 'Gezielt festigen',
      href: '/practice?mode=weakSpots',
    },
    {
      icon: 'stopwatch',
      title: 'Prüfung',
      subtitle: access.isPremium
        ? `${passedCount} von ${sheets.length} bestanden`
        : `Bogen ${FREE_SHEET_NUMBER} ist gratis`,
      href: '/exams',
    },
    {
      icon: 'bookmark',
      title: 'Listen',
      subtitle: `${filterBookmarked(questions, cards).length} gemerkt`,
      href: '/lists',
    },
    { icon: 'book', title: 'Wiki', subtitle: 'Mit Merksätzen', href: '/wiki' },
    {
      icon: 'search',
      title: 'Suche',
      subtitle: isSearchLocked ? 'Mit Premium' : 'Fragen und Wiki',
      href: isSearchLocked ? '/paywall?reason=search' : '/search',
      isLocked: isSearchLocked,
    },
  ];
}
