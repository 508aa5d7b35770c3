import { type ReactNode, useId } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';

/** Width over height of the SVG's viewBox. The content schema guarantees a viewBox. */
export function getAspectRatio(svg: string): number {
  const [, width, height] = /viewBox="0 0 ([\d.]+) ([\d.]+)"/.exec(svg) ?? [];
  return Number(width) / Number(height);
}

/** Prefixes ids and their references, so that images on one screen do not share gradients. */
function prefixIds(svg: string, prefix: string): string {
  return svg.replace(/ id="|url\(#|href="#/g, (idStart) => idStart + prefix);
}

/** SVG text at the width of its parent or `style`. Decorative: the parent carries the label. */
export function VectorImage({ svg, style }: { svg: string; style?: StyleProp<ViewStyle> }): ReactNode {
  const idPrefix = useId();
  return (
    <View aria-hidden style={[{ aspectRatio: getAspectRatio(svg), overflow: 'hidden' }, style]}>
      <SvgXml xml={prefixIds(svg, idPrefix)} width="100%" height="100%" />
    </View>
  );
}
