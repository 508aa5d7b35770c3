import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout, useIsNarrowLayout } from './compactLayout';
import { Icon } from './Icon';
import { spacing } from './tokens';
import { Touchable } from './Touchable';
import { VectorImage } from './VectorImage';

const THUMBNAIL_WIDTH = 92;
const NARROW_THUMBNAIL_WIDTH = 72;

type ThumbnailRowProps = Omit<ComponentProps<typeof Touchable>, 'style'> & { svg?: string };

/** A list row with a thumbnail (below the texts in the compact layout), or with a chevron if there is no image. */
export function ThumbnailRow({ svg, children, ...touchableProps }: ThumbnailRowProps): ReactNode {
  const isStacked = useIsCompactLayout() && svg !== undefined;
  const width = useIsNarrowLayout() && !isStacked ? NARROW_THUMBNAIL_WIDTH : THUMBNAIL_WIDTH;
  return (
    <Touchable {...touchableProps} style={[styles.container, !isStacked && styles.row]}>
      <View style={[styles.texts, !isStacked && styles.rowTexts]}>{children}</View>
      {svg === undefined ? (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      ) : (
        <View testID="thumbnail" style={[styles.thumbnail, { width }]}>
          <VectorImage svg={svg} isDeferred style={[styles.image, { width }]} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { gap: 2 },
  rowTexts: { flex: 1 },
  // Tall diagrams show their top. Cropping the sides of a wide figure would change a signal's meaning.
  thumbnail: { maxHeight: 60, borderRadius: 8, overflow: 'hidden' },
  image: { flexShrink: 0 },
});
