import type { ReactNode } from 'react';
import { G } from 'react-native-svg';

import { BUOYS } from '../../chart/buoys';
import { DETAIL_SCALE, isInsideRegion } from '../../chart/camera';
import { FEATURES } from '../../chart/features';
import { formatPoint } from '../../chart/geometry';
import { BUILDINGS, LIGHTHOUSES } from '../../chart/landmarks';
import { createPosition, projectPosition } from '../../chart/projection';
import { SOUNDINGS } from '../../chart/soundings';
import type { Position } from '../../navigation/rhumbLine';
import { BuoySymbol } from './BuoySymbol';
import { CHART_COLORS } from './chartColors';
import { ChartLabel, ChartSymbol } from './ChartSymbol';
import { ChartTerrain } from './ChartTerrain';
import { CompassRose } from './CompassRose';
import { DepthFigure, FeatureSymbol } from './FeatureSymbol';
import { BuildingSymbol, LighthouseSymbol, LightSectors } from './LandmarkSymbols';
import type { RegionProps } from './RegionSvg';

/** Below this scale the soundings would crowd out the buoys. */
const SOUNDING_SCALE = 0.75;

function TitleBlock(): ReactNode {
  return (
    <G transform={`translate(${formatPoint(projectPosition(createPosition(21.2, 16)))})`}>
      <ChartLabel size={20} isStrong>
        JELDEMÜNDUNG
      </ChartLabel>
      <ChartLabel y={17}>Erfundene Übungskarte · Mercatorabbildung</ChartLabel>
      <ChartLabel y={31}>Tiefen und Höhen in Metern</ChartLabel>
      <ChartLabel y={48} size={13} color={CHART_COLORS.magenta} isStrong>
        Nicht zur Navigation
      </ChartLabel>
    </G>
  );
}

/** Everything that a paper chart would print, limited to the symbols in `region`. */
export function PrintedChart({ region, scale }: RegionProps): ReactNode {
  const isDetailed = scale >= DETAIL_SCALE;

  function renderSymbols<Item extends { position: Position }>(
    items: Item[],
    renderSymbol: (item: Item) => ReactNode,
  ): ReactNode {
    return items.map(
      (item, index) =>
        isInsideRegion(projectPosition(item.position), region) && (
          <ChartSymbol key={index} position={item.position} scale={scale}>
            {renderSymbol(item)}
          </ChartSymbol>
        ),
    );
  }

  return (
    <>
      <ChartTerrain scale={scale} />
      <TitleBlock />
      <CompassRose scale={scale} />
      {LIGHTHOUSES.map((lighthouse) => (
        <LightSectors key={lighthouse.name} lighthouse={lighthouse} scale={scale} />
      ))}
      {scale >= SOUNDING_SCALE && renderSymbols(SOUNDINGS, ({ depthM }) => <DepthFigure depthM={depthM} />)}
      {renderSymbols(FEATURES, (feature) => (
        <FeatureSymbol feature={feature} />
      ))}
      {renderSymbols(BUILDINGS, (building) => (
        <BuildingSymbol building={building} />
      ))}
      {renderSymbols(LIGHTHOUSES, (lighthouse) => (
        <LighthouseSymbol lighthouse={lighthouse} isDetailed={isDetailed} />
      ))}
      {renderSymbols(BUOYS, (buoy) => (
        <BuoySymbol buoy={buoy} isDetailed={isDetailed} />
      ))}
    </>
  );
}
