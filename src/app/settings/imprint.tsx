import type { ReactNode } from 'react';

import { useServices } from '@/services/ServicesContext';
import { LegalScreen } from '@/settings/components/LegalScreen';
import { getImprint } from '@/settings/legal/imprint';

export default function ImprintRoute(): ReactNode {
  return <LegalScreen document={getImprint(useServices().operator)} />;
}
