import { Children, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

const SYMBOL_GROUP_PATTERN = /([●▬]{2,})/;

function hasSymbolGroup(child: ReactNode): child is string {
  return typeof child === 'string' && SYMBOL_GROUP_PATTERN.test(child);
}

function spaceSymbolGroups(text: string): ReactNode[] {
  return text.split(SYMBOL_GROUP_PATTERN).map((part, index) =>
    hasSymbolGroup(part) ? (
      <Text key={index} style={styles.symbols}>
        {part}
      </Text>
    ) : (
      part
    ),
  );
}

/** Adds letter spacing to sound signal symbols in text children. Without it, "▬▬" renders as one bar. */
export function spaceSignalSymbols(children: ReactNode): ReactNode {
  if (![children].flat().some(hasSymbolGroup)) return children;
  return Children.map(children, (child) => (hasSymbolGroup(child) ? spaceSymbolGroups(child) : child));
}

const styles = StyleSheet.create({ symbols: { letterSpacing: 3 } });
