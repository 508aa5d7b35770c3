import type { ComponentProps, ReactNode } from 'react';

import { useIsCompactLayout } from './compactLayout';
import { hyphenateCompounds } from './hyphenation';
import { Text } from './Text';

type HyphenatedTextProps = Omit<ComponentProps<typeof Text>, 'children'> & { children: string };

/** A text whose long compounds break at their joints in the compact layout. */
export function HyphenatedText({ children, ...textProps }: HyphenatedTextProps): ReactNode {
  const isCompact = useIsCompactLayout();
  return <Text {...textProps}>{isCompact ? hyphenateCompounds(children) : children}</Text>;
}
