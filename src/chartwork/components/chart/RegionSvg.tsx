import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import type { Region } from '../../chart/camera';

export type RegionProps = { region: Region; scale: number };

/** A canvas in chart units that shows `region` at `scale`. */
export function RegionSvg({ region, scale, children }: RegionProps & { children: ReactNode }): ReactNode {
  const { x, y, width, height } = region;
  return (
    <Svg width={width * scale} height={height * scale} viewBox={`${x} ${y} ${width} ${height}`} style={styles.canvas}>
      {children}
    </Svg>
  );
}

const styles = StyleSheet.create({ canvas: { position: 'absolute' } });
