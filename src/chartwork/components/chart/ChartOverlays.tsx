import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { Annotation } from '../../chart/annotations';
import { formatPoint, interpolatePoint } from '../../chart/geometry';
import { CHART_HEIGHT, CHART_WIDTH, projectPosition, unprojectPoint } from '../../chart/projection';
import { getTrueCourse, type Position } from '../../navigation/rhumbLine';
import { layOutSolutionTags, type SolutionTag } from '../../tasks/solutionTags';
import type { SolutionDrawing } from '../../tasks/types';
import { CHART_COLORS } from './chartColors';
import { ChartLabel, ChartSymbol } from './ChartSymbol';

type ArrowProps = { start: Position; end: Position; scale: number; color: string; width: number; isDashed?: boolean };

function getPositionAlong(start: Position, end: Position, fraction: number): Position {
  return unprojectPoint(interpolatePoint(projectPosition(start), projectPosition(end), fraction));
}

function Arrow({ start, end, scale, color, width, isDashed = false }: ArrowProps): ReactNode {
  return (
    <>
      <Path
        d={`M${formatPoint(projectPosition(start))}L${formatPoint(projectPosition(end))}`}
        stroke={color}
        strokeWidth={width / scale}
        strokeDasharray={isDashed ? [7 / scale, 4 / scale] : undefined}
      />
      <ChartSymbol position={getPositionAlong(start, end, 0.82)} scale={scale}>
        <Path d="M0-6L4.5 5L0 3L-4.5 5Z" transform={`rotate(${getTrueCourse(start, end)})`} fill={color} />
      </ChartSymbol>
    </>
  );
}

function TagShape({ tag, scale }: { tag: SolutionTag; scale: number }): ReactNode {
  const { text, center, width, height } = tag;
  return (
    <ChartSymbol position={center} scale={scale}>
      <Rect x={-width / 2} y={-height / 2} width={width} height={height} rx={height / 2} fill={CHART_COLORS.solution} />
      <ChartLabel y={3.8} size={10.5} color={CHART_COLORS.paper} isStrong>
        {text}
      </ChartLabel>
    </ChartSymbol>
  );
}

function SolutionShape({ drawing, scale }: { drawing: SolutionDrawing; scale: number }): ReactNode {
  const color = CHART_COLORS.solution;
  if (!('position' in drawing)) {
    const { start, end, kind } = drawing;
    return (
      <Arrow
        start={start}
        end={end}
        scale={scale}
        color={color}
        width={kind === 'bearing' ? 1.4 : 2.2}
        isDashed={kind === 'offset'}
      />
    );
  }
  return (
    <ChartSymbol position={drawing.position} scale={scale}>
      <G fill="none" stroke={color} strokeWidth={2}>
        {drawing.kind === 'observedPosition' ? <Circle r={7} /> : <Path d="M-7 0H7M0-7V7" />}
      </G>
      <Circle r={1.5} fill={color} />
    </ChartSymbol>
  );
}

type SolutionLayerProps = { drawings: SolutionDrawing[]; scale: number; hasTags: boolean };

export function SolutionLayer({ drawings, scale, hasTags }: SolutionLayerProps): ReactNode {
  return (
    <>
      {drawings.map((drawing, index) => (
        <SolutionShape key={index} drawing={drawing} scale={scale} />
      ))}
      {hasTags &&
        layOutSolutionTags(drawings, scale).map((tag, index) => <TagShape key={index} tag={tag} scale={scale} />)}
    </>
  );
}

export function HighlightRing({ position, scale }: { position: Position; scale: number }): ReactNode {
  const color = CHART_COLORS.highlight;
  return (
    <ChartSymbol position={position} scale={scale}>
      <Circle r={17} fill={color} fillOpacity={0.22} stroke={color} strokeOpacity={0.5} />
    </ChartSymbol>
  );
}

type AnnotationShapeProps = { annotation: Annotation; isSelected: boolean; scale: number };

export function AnnotationShape({ annotation, isSelected, scale }: AnnotationShapeProps): ReactNode {
  const color = CHART_COLORS.annotation;
  if (annotation.kind === 'line') {
    return (
      <Arrow start={annotation.start} end={annotation.end} scale={scale} color={color} width={isSelected ? 2.2 : 1.2} />
    );
  }
  const { x, y } = projectPosition(annotation.position);
  // The guides extend past the frame, because the border scales stay at the edge of the viewport.
  const guides = `M${-CHART_WIDTH} ${y}H${CHART_WIDTH}M${x} ${-CHART_HEIGHT}V${CHART_HEIGHT}`;
  return (
    <>
      {isSelected && <Path d={guides} stroke={color} strokeWidth={1 / scale} />}
      <ChartSymbol position={annotation.position} scale={scale}>
        <Circle r={5} fill="none" stroke={color} strokeWidth={isSelected ? 2 : 1.4} />
        <Circle r={1.2} fill={color} />
      </ChartSymbol>
    </>
  );
}
