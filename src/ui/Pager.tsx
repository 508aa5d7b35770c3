import { union } from 'es-toolkit/array/union';
import { type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { IsInteractiveContext } from './Touchable';

type PagerProps = { index: number; pageCount: number; renderPage: (pageIndex: number) => ReactNode };

/**
 * Shows the page at `index`. The following page is mounted and laid out invisibly in a background render,
 * so advancing only changes two opacities. Its controls are disabled until it is shown.
 */
export function Pager({ index, pageCount, renderPage }: PagerProps): ReactNode {
  const deferredIndex = useDeferredValue<number | null>(index, null);
  const preparedIndices =
    deferredIndex === null ? [] : [deferredIndex, deferredIndex + 1].filter((pageIndex) => pageIndex < pageCount);
  const mountedIndices = union(preparedIndices, [index]);
  return (
    <View style={styles.pager}>
      {mountedIndices.map((pageIndex) => (
        <View
          key={pageIndex}
          collapsable={false}
          aria-hidden={pageIndex !== index}
          style={[StyleSheet.absoluteFill, pageIndex === index ? styles.currentPage : styles.hiddenPage]}
        >
          <IsInteractiveContext value={pageIndex === (deferredIndex ?? index)}>
            {renderPage(pageIndex)}
          </IsInteractiveContext>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  currentPage: { zIndex: 1 },
  hiddenPage: { opacity: 0 },
});
