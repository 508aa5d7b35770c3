import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { radius, spacing } from './tokens';
import { Touchable } from './Touchable';
import { getAspectRatio, VectorImage } from './VectorImage';

const THUMBNAIL_WIDTH = 84;
const THUMBNAIL_HEIGHT = 56;

type ThumbnailRowProps = Omit<ComponentProps<typeof Touchable>, 'style'> & { svg?: string };

/** Fills the frame with the centre of the image. */
function Thumbnail({ svg }: { svg: string }): ReactNode {
  const imageWidth = Math.max(THUMBNAIL_WIDTH, THUMBNAIL_HEIGHT * getAspectRatio(svg));
  return (
    <View testID="thumbnail" style={styles.thumbnail}>
      <VectorImage svg={svg} style={{ width: imageWidth, flexShrink: 0 }} />
    </View>
  );
}

/** A list row whose texts are followed by a thumbnail, or by a chevron if there is no image. */
export function ThumbnailRow({ svg, children, ...touchableProps }: ThumbnailRowProps): ReactNode {
  return (
    <Touchable {...touchableProps} style={styles.row}>
      <View style={styles.texts}>{children}</View>
      {svg === undefined ? <Icon name="chevron-forward" size={18} color="textSecondary" /> : <Thumbnail svg={svg} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    height: THUMBNAIL_HEIGHT,
    borderRadius: radius.badge,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
