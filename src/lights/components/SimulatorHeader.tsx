import type { ReactNode } from 'react';
import { View } from 'react-native';

import { updatePreferences, usePreferences } from '@/preferences/hooks/usePreferences';
import { useIsCompactLayout } from '@/ui/compactLayout';
import { Icon } from '@/ui/Icon';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { defineStyles } from '@/ui/theme';
import { MIN_TOUCH_SIZE, radius } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

function ColourNamesSwitch(): ReactNode {
  const styles = useStyles();
  const { namesLightColours } = usePreferences();
  return (
    <Touchable
      role="switch"
      label="Farben benennen"
      aria-checked={namesLightColours}
      onPress={() => updatePreferences({ namesLightColours: !namesLightColours })}
    >
      <View style={[styles.switch, namesLightColours && styles.checked]}>
        <Icon
          name={namesLightColours ? 'color-palette' : 'color-palette-outline'}
          color={namesLightColours ? 'onPrimary' : 'text'}
        />
      </View>
    </Touchable>
  );
}

export function SimulatorHeader({
  recognisedCount,
  totalCount,
}: {
  recognisedCount: number;
  totalCount: number;
}): ReactNode {
  // A title that wraps for some counts would resize the scene during a round.
  const isCompact = useIsCompactLayout();
  const count = `${recognisedCount} von ${totalCount}`;
  return (
    <ScreenHeader dismiss="close" title={isCompact ? count : `${count} erkannt`} trailing={<ColourNamesSwitch />} />
  );
}

const useStyles = defineStyles((colors) => ({
  switch: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  checked: { backgroundColor: colors.primary },
}));
