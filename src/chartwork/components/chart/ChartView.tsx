import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { G } from 'react-native-svg';

import { getVertices } from '../../chart/annotations';
import { getChartPoint, getRenderedRegion, MIN_SCALE, type Size } from '../../chart/camera';
import { CHART_HEIGHT, CHART_WIDTH, unprojectPoint } from '../../chart/projection';
import { type ChartFocus, useChartCamera } from '../../hooks/useChartCamera';
import type { ChartTools } from '../../hooks/useChartTools';
import type { Position } from '../../navigation/rhumbLine';
import type { SolutionDrawing } from '../../tasks/types';
import { BorderCorner, BorderScale } from './BorderScale';
import { CameraLayer } from './CameraLayer';
import { CHART_COLORS } from './chartColors';
import { ChartControls } from './ChartControls';
import { AnnotationShape, HighlightRing, SolutionLayer } from './ChartOverlays';
import { ChartTerrain } from './ChartTerrain';
import { DragHandle } from './DragHandle';
import { PrintedChart } from './PrintedChart';
import { type RegionProps, RegionSvg } from './RegionSvg';

const WHOLE_CHART = { x: 0, y: 0, width: CHART_WIDTH, height: CHART_HEIGHT };
/** Below this height, as above an open keyboard, the controls would cover the chart. */
const MIN_CONTROLS_HEIGHT = 170;
/** Below this height the zoom buttons would reach the tool status. Collapsing the sheet shows them. */
const MIN_ZOOM_BUTTONS_HEIGHT = 250;
const LINE_HANDLE_LABELS = ['Anfang der Linie', 'Ende der Linie'];

type ChartViewProps = {
  focus: ChartFocus;
  highlights: Position[];
  drawings: SolutionDrawing[];
  tools: ChartTools;
  /** Keeps lines from hiding a label that the learner must read. */
  isOverlayFaded: boolean;
};

function Overlay({
  region,
  scale,
  highlights,
  drawings,
  tools,
  isOverlayFaded,
}: RegionProps & Omit<ChartViewProps, 'focus'>): ReactNode {
  const lineStart = tools.placement?.tool === 'line' ? tools.placement.start : undefined;
  const isFaded = isOverlayFaded && !tools.selectedAnnotation;
  return (
    <RegionSvg region={region} scale={scale}>
      {highlights.map((position, index) => (
        <HighlightRing key={index} position={position} scale={scale} />
      ))}
      <G opacity={isFaded ? 0.2 : 1}>
        {tools.annotations.map((annotation, index) => (
          <AnnotationShape
            key={index}
            annotation={annotation}
            isSelected={annotation === tools.selectedAnnotation}
            scale={scale}
          />
        ))}
        <SolutionLayer drawings={drawings} scale={scale} hasTags={!isFaded} />
      </G>
      {lineStart && (
        <AnnotationShape annotation={{ kind: 'marker', position: lineStart }} isSelected={false} scale={scale} />
      )}
    </RegionSvg>
  );
}

function ChartViewport({ viewport, focus, ...overlayProps }: ChartViewProps & { viewport: Size }): ReactNode {
  const { tools } = overlayProps;
  const { liveCamera, renderedCamera, gesture, zoomBy, showFocus } = useChartCamera(focus, viewport);
  const { x, y, scale } = renderedCamera;
  const { width, height } = viewport;
  // Depending on numbers only, the region stays memoised, so dragging a handle does not render the printed chart.
  const region = getRenderedRegion({ x, y, scale }, { width, height });
  const selection = tools.selectedAnnotation;
  const cursor = selection?.kind === 'marker' ? selection.position : undefined;

  function handleTap(position: Position, tapScale: number): void {
    // The number pad on iOS has no key that closes it.
    Keyboard.dismiss();
    tools.tapChart(position, tapScale);
  }

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onEnd((event, isSuccessful) => {
      const camera = liveCamera.get();
      const point = getChartPoint(camera, { x: event.x - width / 2, y: event.y - height / 2 });
      if (isSuccessful) handleTap(unprojectPoint(point), camera.scale);
    });

  return (
    <>
      <GestureDetector gesture={Gesture.Race(gesture, tap)}>
        <View accessible role="img" aria-label="Übungskarte Jeldemündung" style={StyleSheet.absoluteFill}>
          {/* Shows wherever a fast gesture outruns the rendered region. */}
          <CameraLayer liveCamera={liveCamera} origin={WHOLE_CHART} scale={MIN_SCALE}>
            <RegionSvg region={WHOLE_CHART} scale={MIN_SCALE}>
              <ChartTerrain scale={1} />
            </RegionSvg>
          </CameraLayer>
          <CameraLayer liveCamera={liveCamera} origin={region} scale={scale}>
            <RegionSvg region={region} scale={scale}>
              <PrintedChart region={region} scale={scale} />
            </RegionSvg>
            <Overlay region={region} scale={scale} {...overlayProps} />
          </CameraLayer>
        </View>
      </GestureDetector>
      {selection &&
        getVertices(selection).map((position, vertexIndex) => (
          <DragHandle
            key={vertexIndex}
            label={cursor ? 'Marke' : LINE_HANDLE_LABELS[vertexIndex]}
            position={position}
            origin={tools.dragOrigins[vertexIndex]}
            liveCamera={liveCamera}
            onDrag={(...drag) => tools.dragVertex(vertexIndex, ...drag)}
          />
        ))}
      <BorderScale axis="latitude" region={region} scale={scale} liveCamera={liveCamera} cursor={cursor} />
      <BorderScale axis="longitude" region={region} scale={scale} liveCamera={liveCamera} cursor={cursor} />
      <BorderCorner />
      {height >= MIN_CONTROLS_HEIGHT && (
        <ChartControls
          tools={tools}
          scale={scale}
          hasZoomButtons={height >= MIN_ZOOM_BUTTONS_HEIGHT}
          onZoom={zoomBy}
          onShowFocus={showFocus}
        />
      )}
    </>
  );
}

/** The interactive chart. It fills the available space. */
export function ChartView(props: ChartViewProps): ReactNode {
  const [viewport, setViewport] = useState<Size>();
  return (
    <View testID="chart" style={styles.chart} onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
      {viewport && <ChartViewport viewport={viewport} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { flex: 1, overflow: 'hidden', backgroundColor: CHART_COLORS.margin } });
