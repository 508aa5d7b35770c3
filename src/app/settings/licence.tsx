import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LicenceScreen } from '@/settings/components/LicenceScreen';

export default function LicenceRoute(): ReactNode {
  return <LicenceScreen workId={useLocalSearchParams<{ id?: string }>().id} />;
}
