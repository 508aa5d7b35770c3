import type { ReactNode } from 'react';

import { useServices } from '@/services/ServicesContext';
import { LegalScreen } from '@/settings/components/LegalScreen';
import { getPrivacyPolicy } from '@/settings/legal/privacyPolicy';

export default function PrivacyRoute(): ReactNode {
  return <LegalScreen document={getPrivacyPolicy(useServices().operator)} />;
}
