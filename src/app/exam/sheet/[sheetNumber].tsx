import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SheetRulesScreen } from '@/exam/components/SheetRulesScreen';
import { examVariantSchema } from '@/progress/passRule';
import { parseOrUndefined } from '@/services/validation';

export default function SheetRoute(): ReactNode {
  const { sheetNumber, variant } = useLocalSearchParams();
  return (
    <SheetRulesScreen
      sheetNumber={Number(sheetNumber)}
      requestedVariant={parseOrUndefined(examVariantSchema, variant)}
    />
  );
}
