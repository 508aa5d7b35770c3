import { type ReactNode, useDeferredValue, useId } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';

/** Width over height of the SVG's viewBox. The content schema guarantees a viewBox. */
function getAspectRatio(svg: string): number {
  const [, width, height] = /viewBox="0 0 ([\d.]+) ([\d.]+)"/.exec(svg) ?? [];
  return Number(width) / Number(height);
}

/** Prefixes ids and their references, so that images on one screen do not share gradients. */
function prefixIds(svg: string, prefix: string): string {
  return svg.replace(/ id="|url\(#|href="#/g, (idStart) => idStart + prefix);
}

/** SvgXml would show "&#228;" literally. */
function decodeCharacterReferences(svg: string): string {
  return svg.replace(/&#(\d+);/g, (_reference, codePoint: string) => String.fromCodePoint(Number(codePoint)));
}

type VectorImageProps = {
  svg: string;
  style?: StyleProp<ViewStyle>;
  /** Reserves the space in the first frame and draws in a background render. */
  isDeferred?: boolean;
};

/** SVG text at the width of its parent or `style`. Decorative: the parent carries the label. */
export function VectorImage({ svg, style, isDeferred = false }: VectorImageProps): ReactNode {
  const idPrefix = useId();
  const isDrawn = useDeferredValue(true, !isDeferred);
  return (
    <View aria-hidden style={[{ aspectRatio: getAspectRatio(svg), overflow: 'hidden' }, style]}>
      {isDrawn && <SvgXml xml={prefixIds(decodeCharacterReferences(svg), idPrefix)} width="100%" height="100%" />}
    </View>
  );
}
