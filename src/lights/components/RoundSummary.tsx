import { partition } from 'es-toolkit/array/partition';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { LightScenario } from '@/content/scenarioSchema';
import { openArticle } from '@/questions/questionLinks';
import { Button } from '@/ui/Button';
import { ListGroup, SectionTitle } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { closeScreen } from '@/ui/navigation';
import { ResultHeader } from '@/ui/ResultHeader';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';

import { ConfigThumbnail } from './ConfigThumbnail';

type RoundSummaryProps = { scenario: LightScenario; missedIds: string[]; onRestart(): void };

export function RoundSummary({ scenario, missedIds, onRestart }: RoundSummaryProps): ReactNode {
  const { title, configurations } = scenario;
  const [missedConfigs, firstTryConfigs] = partition(configurations, ({ id }) => missedIds.includes(id));
  const sections = [
    { title: 'Schau noch mal hin', configs: missedConfigs },
    { title: 'Auf Anhieb erkannt', configs: firstTryConfigs },
  ].filter(({ configs }) => configs.length > 0);
  return (
    <Screen
      header={<ScreenHeader dismiss="close" title={title} />}
      footer={
        <Row>
          <Button label="Noch einmal" variant="secondary" maxFontSizeMultiplier={1.3} onPress={onRestart} />
          <Button label="Fertig" maxFontSizeMultiplier={1.3} onPress={closeScreen} style={styles.primaryButton} />
        </Row>
      }
    >
      <ResultHeader
        icon="checkmark-circle"
        tone="correct"
        title="Alle erkannt"
        subtitle={`${firstTryConfigs.length} von ${configurations.length} beim ersten Versuch`}
      />
      {sections.map((section) => (
        <Fragment key={section.title}>
          <SectionTitle>{section.title}</SectionTitle>
          <ListGroup>
            {section.configs.map((config) => (
              <ListRow
                key={config.id}
                title={config.vesselType}
                label={`${config.vesselType}, im Wiki nachlesen`}
                leading={<ConfigThumbnail config={config} />}
                onPress={() => openArticle(config.wikiId)}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ primaryButton: { flex: 1 } });
