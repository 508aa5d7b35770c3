import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from './Icon';
import { spacing } from './tokens';
import { Touchable } from './Touchable';
import { VectorImage } from './VectorImage';

const THUMBNAIL_WIDTH = 92;
/** Above this font scale the texts need the full width, and the thumbnail moves below them. */
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

type ThumbnailRowProps = Omit<ComponentProps<typeof Touchable>, 'style'> & { svg?: string };

/** A list row whose texts are followed by a thumbnail, or by a chevron if there is no image. */
export function ThumbnailRow({ svg, children, ...touchableProps }: ThumbnailRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const isStacked = svg !== undefined && fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  return (
    <Touchable {...touchableProps} style={[styles.container, !isStacked && styles.row]}>
      <View style={[styles.texts, !isStacked && styles.rowTexts]}>{children}</View>
      {svg === undefined ? (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      ) : (
        <View testID="thumbnail" style={styles.thumbnail}>
          <VectorImage svg={svg} style={styles.image} />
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
  thumbnail: { width: THUMBNAIL_WIDTH, maxHeight: 60, borderRadius: 8, overflow: 'hidden' },
  image: { width: THUMBNAIL_WIDTH, flexShrink: 0 },
});
