import { router } from 'expo-router';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContent } from '@/content/hooks/useContent';
import { usePreferences } from '@/preferences/hooks/usePreferences';
import { isResourceAllowed } from '@/premium/access';
import { useAccess } from '@/premium/hooks/useAccess';
import { useExamHistory } from '@/progress/hooks/useExamHistory';
import { type ExamVariant, examVariantSchema, getDefaultVariant } from '@/progress/passRule';
import { Deferred } from '@/ui/Deferred';
import { ListGroup, SectionTitle } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { TabHeader } from '@/ui/ScreenHeader';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { useExamSession } from '../hooks/useExamSession';
import { countPassedSheets, findBestAttempts, VARIANT_LABELS } from '../results';
import { AttemptNotice } from './AttemptNotice';
import { ExamHistory } from './ExamHistory';
import { SheetTile } from './SheetTile';

const VARIANT_OPTIONS = examVariantSchema.options.map((value) => ({ value, label: VARIANT_LABELS[value] }));
const FIRST_FRAME_SHEET_COUNT = 15;

export function ExamPickerScreen(): ReactNode {
  const { sheets } = useContent();
  const { holdsInlandLicence } = usePreferences();
  const attempts = useExamHistory();
  const { runningAttempt } = useExamSession();
  const access = useAccess();
  const [selectedVariant, setSelectedVariant] = useState<ExamVariant>();
  const variant = selectedVariant ?? getDefaultVariant(holdsInlandLicence);
  const mountedSheetCount = useDeferredValue(sheets.length, FIRST_FRAME_SHEET_COUNT);
  const bestAttempts = findBestAttempts(attempts, variant);

  return (
    <Screen presentation="tab" header={<TabHeader title="Prüfung" />}>
      <AttemptNotice />
      <SegmentedControl
        label="Prüfungsvariante"
        options={VARIANT_OPTIONS}
        value={variant}
        onChange={setSelectedVariant}
      />
      <Row isSpread style={styles.sheetsHeader}>
        <SectionTitle>Bögen</SectionTitle>
        <Text variant="secondary" color="textSecondary" isTabular>
          {`${countPassedSheets(attempts, variant)} von ${sheets.length} bestanden`}
        </Text>
      </Row>
      <View style={styles.grid}>
        {sheets.slice(0, mountedSheetCount).map(({ number }) => (
          <SheetTile
            key={number}
            sheetNumber={number}
            variant={variant}
            bestAttempt={bestAttempts.get(number)}
            isRunning={runningAttempt?.sheetNumber === number && runningAttempt.variant === variant}
            isLocked={!isResourceAllowed(access, { kind: 'sheet', sheetNumber: number })}
          />
        ))}
      </View>
      <Deferred>
        <ListGroup>
          <ListRow
            icon="map"
            title="Navigationsaufgabe"
            subtitle="Gehört zu jeder echten Prüfung"
            onPress={() => router.navigate('/chartwork')}
          />
        </ListGroup>
        <SectionTitle>Verlauf</SectionTitle>
        <ExamHistory attempts={attempts} />
      </Deferred>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sheetsHeader: { alignItems: 'baseline' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
