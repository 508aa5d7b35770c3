import type { ReactNode } from 'react';

import { useContent } from '@/content/hooks/useContent';
import { LegalScreen } from '@/settings/components/LegalScreen';
import { getSources } from '@/settings/legal/sources';

export default function SourcesRoute(): ReactNode {
  return <LegalScreen document={getSources(useContent().edition)} />;
}
