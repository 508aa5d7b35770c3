import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Services } from '@/services/services';

import { ApplicationRoot } from './ApplicationRoot';

const routeContext = require.context('../app');

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ApplicationRoot services={services}>
      <ExpoRoot context={routeContext} />
    </ApplicationRoot>
  );
}
