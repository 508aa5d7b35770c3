import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';

import { type Annotation, findAnnotationIndex, findSnapTarget, getVertices, moveVertex } from '../chart/annotations';
import { getPointDistance } from '../chart/geometry';
import { clampToChart, projectPosition } from '../chart/projection';
import type { Position } from '../navigation/rhumbLine';

// Screen points.
const TAP_RADIUS = 20;
const DRAG_SNAP_RADIUS = 10;
/** A shorter line is the result of a double tap. */
const MIN_LINE_LENGTH = 8;

/** What the next tap on the chart places. */
export type Placement = { tool: 'marker' } | { tool: 'line'; start?: Position };

export type ChartTools = {
  /** Includes a drag in progress. */
  annotations: Annotation[];
  selectedAnnotation: Annotation | undefined;
  placement: Placement | undefined;
  /** Vertices of the selected annotation before the drag in progress. */
  dragOrigins: Position[];
  toggleTool: (tool: Placement['tool']) => void;
  tapChart: (position: Position, scale: number) => void;
  dragVertex: (vertexIndex: number, position: Position, scale: number, isFinal: boolean) => void;
  deleteSelection: () => void;
  clearSelection: () => void;
};

function getScreenDistance(first: Position, second: Position, scale: number): number {
  return getPointDistance(projectPosition(first), projectPosition(second)) * scale;
}

/** Editing state of the marker and line tools. `onChange` receives finished edits only. */
export function useChartTools(
  annotations: Annotation[],
  solutionPositions: Position[],
  onChange: (annotations: Annotation[]) => void,
): ChartTools {
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const [placement, setPlacement] = useState<Placement>();
  const [drag, setDrag] = useState<{ annotation: Annotation; isSnapped: boolean }>();
  const storedSelection = selectedIndex === undefined ? undefined : annotations[selectedIndex];
  const unselectedAnnotations = annotations.filter((_, index) => index !== selectedIndex);

  function replaceSelection(replacement: Annotation): Annotation[] {
    return annotations.map((annotation, index) => (index === selectedIndex ? replacement : annotation));
  }

  function findTarget(position: Position, radius: number): Position | undefined {
    return findSnapTarget(position, { solutionPositions, annotations: unselectedAnnotations, radius });
  }

  function addAnnotation(annotation: Annotation): void {
    onChange([...annotations, annotation]);
    setSelectedIndex(annotations.length);
    setPlacement(undefined);
  }

  function tapChart(tapPosition: Position, scale: number): void {
    if (!placement) return setSelectedIndex(findAnnotationIndex(tapPosition, annotations, TAP_RADIUS / scale));

    const target = findTarget(tapPosition, TAP_RADIUS / scale);
    if (target) void selectionAsync();
    const position = target ?? clampToChart(tapPosition);
    if (placement.tool === 'marker') addAnnotation({ kind: 'marker', position });
    else if (!placement.start) setPlacement({ tool: 'line', start: position });
    else if (getScreenDistance(placement.start, position, scale) >= MIN_LINE_LENGTH) {
      addAnnotation({ kind: 'line', start: placement.start, end: position });
    }
  }

  function dragVertex(vertexIndex: number, position: Position, scale: number, isFinal: boolean): void {
    if (!storedSelection) return;
    const target = findTarget(position, DRAG_SNAP_RADIUS / scale);
    if (target && !drag?.isSnapped) void selectionAsync();
    const annotation = moveVertex(storedSelection, vertexIndex, target ?? clampToChart(position));
    setDrag(isFinal ? undefined : { annotation, isSnapped: target !== undefined });
    if (isFinal) onChange(replaceSelection(annotation));
  }

  function clearSelection(): void {
    setSelectedIndex(undefined);
    setPlacement(undefined);
    setDrag(undefined);
  }

  function toggleTool(tool: Placement['tool']): void {
    clearSelection();
    if (placement?.tool !== tool) setPlacement({ tool });
  }

  function deleteSelection(): void {
    onChange(unselectedAnnotations);
    clearSelection();
  }

  return {
    annotations: drag ? replaceSelection(drag.annotation) : annotations,
    selectedAnnotation: drag?.annotation ?? storedSelection,
    placement,
    dragOrigins: storedSelection ? getVertices(storedSelection) : [],
    toggleTool,
    tapChart,
    dragVertex,
    deleteSelection,
    clearSelection,
  };
}
