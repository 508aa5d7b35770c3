import { type ReactNode, useEffect, useState } from 'react';

import { PanelSection } from '../panel/PanelSection';
import { type FakeBackendState, type Fault, FAULTS } from './controlContract';
import { getFakeBackendUrl } from './fakeBackendUrl';

const FAULT_LABELS: Record<Fault, string> = {
  none: 'Answer normally',
  slow: 'Answer slowly',
  invalidInput: 'Answer 400',
  forbidden: 'Answer 403',
  serverError: 'Answer 503',
  captivePortal: 'Captive portal',
  invalidBundle: 'Invalid bundle',
  truncatedBundle: 'Truncated bundle',
};

/** Posts `body` if there is one. Resolves to undefined if the fake is unreachable. */
function requestState(path: string, body?: object): Promise<FakeBackendState | undefined> {
  const init = body && { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
  return fetch(`${getFakeBackendUrl()}${path}`, init).then(
    (response) => response.json(),
    () => undefined,
  );
}

export function BackendSection(): ReactNode {
  const [state, setState] = useState<FakeBackendState>();

  useEffect(() => {
    void requestState('/control').then(setState);
  }, []);

  if (!state) return <PanelSection title={`Backend: no response from ${getFakeBackendUrl()}`} actions={[]} />;
  return (
    <PanelSection
      title={`Backend: content version ${state.contentVersion} (checked at launch and on reconnect), feedback count ${state.feedback.length}`}
      actions={[
        { label: 'Publish new content', onPress: () => requestState('/control/publish', {}).then(setState) },
        ...FAULTS.map((fault) => ({
          label: FAULT_LABELS[fault],
          isActive: fault === state.fault,
          onPress: () => requestState('/control/fault', { fault }).then(setState),
        })),
      ]}
    />
  );
}
