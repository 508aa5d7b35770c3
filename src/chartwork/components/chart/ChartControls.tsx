import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getReciprocal } from '@/services/angles';
import { Icon, type IconName } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { defineStyles } from '@/ui/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { MAX_SCALE, MIN_SCALE } from '../../chart/camera';
import type { ChartTools } from '../../hooks/useChartTools';
import { formatAngle, formatDistance } from '../../navigation/formatting';
import { getDistance, getTrueCourse } from '../../navigation/rhumbLine';
import { BORDER_THICKNESS } from './BorderScale';

const ZOOM_STEP = 1.6;
const MAX_FONT_MULTIPLIER = 1.2;

type ToolButtonProps = { label: string; icon: IconName; isActive: boolean; onPress: () => void };

function ToolButton({ label, icon, isActive, onPress }: ToolButtonProps): ReactNode {
  const styles = useStyles();
  const color = isActive ? 'onPrimary' : 'text';
  return (
    <Touchable
      label={label}
      role="switch"
      aria-checked={isActive}
      onPress={onPress}
      style={[styles.tool, isActive && styles.activeTool]}
    >
      <Icon name={icon} size={18} color={color} />
      <Text variant="secondaryStrong" color={color} maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A marker shows no coordinates, since reading them from the border scales is the skill to learn. */
function getToolStatus({ placement, selectedAnnotation }: ChartTools): string | undefined {
  if (placement?.tool === 'marker') return 'Tippe auf den Ort';
  if (placement) return placement.start ? 'Tippe auf das Ende' : 'Tippe auf den Anfang';
  if (selectedAnnotation?.kind !== 'line') return undefined;
  const { start, end } = selectedAnnotation;
  const courseDeg = getTrueCourse(start, end);
  return `${formatAngle(courseDeg)} · ${formatDistance(getDistance(start, end))} · zurück ${formatAngle(getReciprocal(courseDeg))}`;
}

function ToolStatus({ tools }: { tools: ChartTools }): ReactNode {
  const styles = useStyles();
  const status = getToolStatus(tools);
  useAnnouncement(status);
  if (status === undefined) return null;
  return (
    <View style={styles.status}>
      <Text variant="secondaryStrong" color="onBrand" isTabular maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}>
        {status}
      </Text>
    </View>
  );
}

function Toolbar({ tools }: { tools: ChartTools }): ReactNode {
  const styles = useStyles();
  const activeTool = tools.placement?.tool;
  return (
    <View style={[styles.group, styles.toolbar]}>
      <ToolButton
        label="Ort"
        icon="locate"
        isActive={activeTool === 'marker'}
        onPress={() => tools.toggleTool('marker')}
      />
      <ToolButton
        label="Linie"
        icon="pencil"
        isActive={activeTool === 'line'}
        onPress={() => tools.toggleTool('line')}
      />
      {tools.selectedAnnotation && (
        <IconButton icon="trash-outline" label="Auswahl löschen" color="incorrect" onPress={tools.deleteSelection} />
      )}
    </View>
  );
}

type ChartControlsProps = {
  tools: ChartTools;
  scale: number;
  hasZoomButtons: boolean;
  onZoom: (factor: number) => void;
  onShowFocus: () => void;
};

export function ChartControls({ tools, scale, hasZoomButtons, onZoom, onShowFocus }: ChartControlsProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <ToolStatus tools={tools} />
      <Toolbar tools={tools} />
      <View style={[styles.group, styles.zoom]}>
        {hasZoomButtons && (
          <>
            <IconButton
              icon="add"
              label="Vergrößern"
              isDisabled={scale >= MAX_SCALE}
              onPress={() => onZoom(ZOOM_STEP)}
            />
            <IconButton
              icon="remove"
              label="Verkleinern"
              isDisabled={scale <= MIN_SCALE}
              onPress={() => onZoom(1 / ZOOM_STEP)}
            />
          </>
        )}
        <IconButton icon="scan-outline" label="Ausschnitt der Aufgabe zeigen" onPress={onShowFocus} />
      </View>
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  group: {
    position: 'absolute',
    // The sheet overlaps the bottom of the chart by its corner radius.
    bottom: radius.card + spacing.sm,
    borderRadius: radius.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: '0 2px 10px rgba(7, 16, 29, 0.22)',
  },
  toolbar: { left: BORDER_THICKNESS.latitude + spacing.sm, flexDirection: 'row' },
  zoom: { right: spacing.sm },
  tool: {
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  activeTool: { backgroundColor: colors.primary },
  status: {
    position: 'absolute',
    top: BORDER_THICKNESS.longitude + spacing.sm,
    left: BORDER_THICKNESS.latitude + spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.brandStart,
    pointerEvents: 'none',
  },
}));
