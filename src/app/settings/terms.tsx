import type { ReactNode } from 'react';

import { useServices } from '@/services/ServicesContext';
import { LegalScreen } from '@/settings/components/LegalScreen';
import { getTermsOfUse } from '@/settings/legal/termsOfUse';

export default function TermsRoute(): ReactNode {
  return <LegalScreen document={getTermsOfUse(useServices().operator)} />;
}
