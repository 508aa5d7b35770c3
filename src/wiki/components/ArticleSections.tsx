import type { ReactNode } from 'react';

import { useContent } from '@/content/hooks/useContent';
import type { Question, WikiArticle } from '@/content/schema';
import { getCard } from '@/progress/cardBox';
import { useProgress } from '@/progress/hooks/useProgress';
import { QuestionRow } from '@/questions/components/QuestionRow';
import { openSimulator } from '@/questions/questionLinks';
import { SignalButton } from '@/questions/sound/components/SignalButton';
import { ListGroup, SectionTitle } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

import { findSimulatorLinks } from '../articleLinks';
import { LightCharacteristicRow } from './LightCharacteristicRow';

/** Renders nothing without rows. */
function Section({ title, rows }: { title: string; rows: ReactNode[] }): ReactNode {
  if (rows.length === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <ListGroup>{rows}</ListGroup>
    </>
  );
}

export function SoundSection({ article }: { article: WikiArticle }): ReactNode {
  const rows = article.soundSignals.map(({ label, elements }) => (
    <SignalButton key={label} title={label} elements={elements} />
  ));
  return <Section title="So klingt es" rows={rows} />;
}

export function LightSection({ article }: { article: WikiArticle }): ReactNode {
  const rows = article.lightCharacteristics.map((characteristic) => (
    <LightCharacteristicRow key={characteristic.label} characteristic={characteristic} />
  ));
  return <Section title="So leuchtet es" rows={rows} />;
}

export function SimulatorSection({ article }: { article: WikiArticle }): ReactNode {
  const rows = findSimulatorLinks(useContent(), article.id).map(({ scenario, configId }) => (
    <ListRow
      key={scenario.id}
      icon="moon"
      title="Lichter-Simulator"
      subtitle={scenario.title}
      onPress={() => openSimulator(scenario.id, configId)}
    />
  ));
  return <Section title="Bei Nacht erkennen" rows={rows} />;
}

export function QuestionSection({ questions }: { questions: Question[] }): ReactNode {
  const { cards } = useProgress();
  const rows = questions.map((question) => (
    <QuestionRow key={question.id} question={question} level={getCard(cards, question.id).level} />
  ));
  return <Section title="Fragen dazu" rows={rows} />;
}
