import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { radius, spacing } from './tokens';
import { Touchable } from './Touchable';
import { VectorImage } from './VectorImage';

const ENLARGEMENT_FACTOR = 1.8;

type FigureProps = { svg: string; description: string };

function EnlargedFigure({ svg, description, onClose }: FigureProps & { onClose: () => void }): ReactNode {
  const viewportWidth = useWindowDimensions().width - 2 * spacing.lg;
  const imageWidth = viewportWidth * ENLARGEMENT_FACTOR;
  return (
    <BottomSheet title="Abbildung" onClose={onClose}>
      <Row>
        <Icon name="swap-horizontal" size={18} color="textSecondary" />
        <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.2}>
          Wische, um alles zu sehen
        </Text>
      </Row>
      <ScrollView
        horizontal
        tabIndex={0}
        ref={(scrollView) => scrollView?.scrollTo({ x: (imageWidth - viewportWidth) / 2, animated: false })}
        contentOffset={{ x: (imageWidth - viewportWidth) / 2, y: 0 }}
        style={styles.image}
      >
        <VectorImage svg={svg} style={{ width: imageWidth }} />
      </ScrollView>
      <Text variant="secondary" color="textSecondary">
        {description}
      </Text>
    </BottomSheet>
  );
}

/** A question figure or wiki diagram. A tap enlarges it. */
export function Figure({ svg, description, isDeferred }: FigureProps & { isDeferred?: boolean }): ReactNode {
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <>
      <Touchable
        label={`Abbildung: ${description}`}
        accessibilityHint="Vergrößert die Abbildung"
        onPress={() => setIsEnlarged(true)}
      >
        <VectorImage svg={svg} isDeferred={isDeferred} style={styles.image} />
      </Touchable>
      {isEnlarged && <EnlargedFigure svg={svg} description={description} onClose={() => setIsEnlarged(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ image: { borderRadius: radius.card } });
