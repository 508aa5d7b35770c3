import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/services/ServicesContext';

import { OUTCOME_NOTICES } from '../outcomeNotices';
import { runStoreAction, type StoreAction, type StoreOutcome } from '../storeActions';

type StoreActionState = { runningAction?: StoreAction; outcome?: StoreOutcome };

/** Runs one store action at a time and keeps the outcome of the last. */
export function useStoreAction(): StoreActionState & { startAction: (action: StoreAction) => void } {
  const services = useServices();
  const [state, setState] = useState<StoreActionState>({});
  // A second tap can arrive before the render that disables the button.
  const isRunning = useRef(false);

  async function startAction(action: StoreAction): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ runningAction: action });
    const outcome = await runStoreAction(services, action);
    isRunning.current = false;
    setState({ outcome });
    if (outcome) AccessibilityInfo.announceForAccessibility(OUTCOME_NOTICES[outcome].title);
  }

  return { ...state, startAction };
}
