import { chartworkStore } from '@/chartwork/hooks/useChartwork';
import { contentUpdateStore } from '@/content/updates/hooks/useContentUpdate';
import { examSessionStore } from '@/exam/hooks/useExamSession';
import { feedbackDraftsStore } from '@/feedback/hooks/useFeedbackDrafts';
import { feedbackInputStore } from '@/feedback/hooks/useFeedbackInput';
import { preferencesStore } from '@/preferences/hooks/usePreferences';
import { entitlementStore } from '@/premium/hooks/useEntitlement';
import { examHistoryStore } from '@/progress/hooks/useExamHistory';
import { progressStore } from '@/progress/hooks/useProgress';
import type { PersistentStore } from '@/storage/persistentStore';

/** Every store that is read at launch and written on change. */
export const PERSISTENT_STORES: PersistentStore[] = [
  preferencesStore,
  progressStore,
  examSessionStore,
  examHistoryStore,
  entitlementStore,
  contentUpdateStore,
  feedbackDraftsStore,
  feedbackInputStore,
  chartworkStore,
];
