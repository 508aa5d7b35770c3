import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ButtonAction } from '@/ui/Button';
import { Screen } from '@/ui/Screen';

import { recordPartResults, setAnnotations, setInputs } from '../hooks/useChartwork';
import { type Placement, useChartTools } from '../hooks/useChartTools';
import { type Attempt, getRevealedDrawings, getSolutionPositions, PART_COUNT } from '../tasks/attempt';
import { createTask } from '../tasks/createTask';
import { ChartView } from './chart/ChartView';
import { PartSheet } from './PartSheet';
import { ProgressHeader } from './ProgressHeader';
import { AnswerForm } from './question/AnswerForm';
import { WorkedSolution } from './question/WorkedSolution';

/** In a shorter window the chart above the expanded sheet is too small to draw on. */
const MIN_DRAWING_WINDOW_HEIGHT = 700;

type TaskPartViewProps = { attempt: Attempt; partIndex: number; nextAction: ButtonAction };

/** One part of a task on the chart: its form until it is graded, then its worked solution. */
export function TaskPartView({ attempt, partIndex, nextAction }: TaskPartViewProps): ReactNode {
  const task = createTask(attempt.seed);
  const part = task.parts[partIndex];
  const results = attempt.results.at(partIndex);
  const drawings = getRevealedDrawings(task, partIndex, results !== undefined);
  const tools = useChartTools(attempt.annotations, getSolutionPositions(drawings), setAnnotations);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const { height } = useWindowDimensions();

  function toggleTool(tool: Placement['tool']): void {
    if (height < MIN_DRAWING_WINDOW_HEIGHT) setIsCollapsed(true);
    tools.toggleTool(tool);
  }

  return (
    <Screen
      isScrollable={false}
      header={<ProgressHeader currentIndex={partIndex} totalCount={PART_COUNT} results={attempt.results} />}
    >
      <ChartView
        focus={{ id: `${partIndex}-${results ? 'graded' : 'open'}`, positions: part.focus }}
        highlights={part.highlights}
        drawings={drawings}
        tools={{ ...tools, toggleTool }}
        isOverlayFaded={part.fields.some(({ kind }) => kind === 'choice')}
      />
      <PartSheet
        title={part.title}
        summary={part.prompt}
        isCollapsed={isCollapsed}
        onToggle={() => setIsCollapsed(!isCollapsed)}
      >
        {results ? (
          <WorkedSolution
            question={part}
            results={results}
            nextAction={{
              label: nextAction.label,
              onPress: () => {
                tools.clearSelection();
                nextAction.onPress();
              },
            }}
          />
        ) : (
          <AnswerForm
            question={part}
            inputs={attempt.inputs}
            selectedAnnotation={tools.selectedAnnotation}
            onInputsChange={setInputs}
            onGraded={(partResults) => {
              tools.clearSelection();
              recordPartResults(partResults);
            }}
          />
        )}
      </PartSheet>
    </Screen>
  );
}
