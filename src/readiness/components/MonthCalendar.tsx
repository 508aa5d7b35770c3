import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { formatDayKey } from '@/progress/dailyLog';
import { useCurrentTime } from '@/services/currentTime';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { defineStyles } from '@/ui/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { formatGermanDate, formatLongDate, getMonthWeeks } from '../calendar';

const WEEKDAY_LABELS = ['Mo', 'Di', 'Mi', 'Do', 'Fr', 'Sa', 'So'];
/** Seven columns leave no room for larger text. */
const MAX_FONT_SCALE = 1.4;

type MonthCalendarProps = { selectedDayKey: string | null; onSelect: (dayKey: string) => void };

function DayCell({ day, selectedDayKey, onSelect }: MonthCalendarProps & { day: Date }): ReactNode {
  const styles = useStyles();
  const todayKey = formatDayKey(useCurrentTime());
  const dayKey = formatDayKey(day);
  const isPast = dayKey < todayKey;
  const isToday = dayKey === todayKey;
  const isSelected = dayKey === selectedDayKey;
  return (
    <Touchable
      role="radio"
      label={isToday ? `Heute, ${formatLongDate(dayKey)}` : formatLongDate(dayKey)}
      aria-checked={isSelected}
      disabled={isPast}
      onPress={() => onSelect(dayKey)}
      style={[styles.cell, isPast && styles.pastCell]}
    >
      <View style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay]}>
        <Text
          variant={isToday || isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onPrimary' : 'text'}
          isTabular
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {day.getDate()}
        </Text>
      </View>
    </Touchable>
  );
}

/** Selects today or a later day. */
export function MonthCalendar({ selectedDayKey, onSelect }: MonthCalendarProps): ReactNode {
  const styles = useStyles();
  const now = useCurrentTime();
  const [month, setMonth] = useState(() => (selectedDayKey === null ? now : max([now, parseISO(selectedDayKey)])));
  const monthTitle = formatGermanDate(month, 'LLLL yyyy');
  useAnnouncement(monthTitle);
  return (
    <View style={styles.calendar}>
      <Row>
        <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.title}>
          {monthTitle}
        </Text>
        <IconButton
          icon="chevron-back"
          label="Voriger Monat"
          background="track"
          isDisabled={differenceInCalendarMonths(month, now) <= 0}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label="Nächster Monat"
          background="track"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <View role="radiogroup" aria-label={monthTitle} style={styles.grid}>
        <View aria-hidden style={styles.week}>
          {WEEKDAY_LABELS.map((label) => (
            <Text
              key={label}
              variant="secondary"
              color="textSecondary"
              isCentered
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.weekday}
            >
              {label}
            </Text>
          ))}
        </View>
        {getMonthWeeks(month).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((day, dayIndex) =>
              day ? (
                <DayCell key={dayIndex} day={day} selectedDayKey={selectedDayKey} onSelect={onSelect} />
              ) : (
                <View key={dayIndex} style={styles.cell} />
              ),
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  calendar: { gap: spacing.sm },
  title: { flex: 1 },
  // Reaches into the gutters, so seven touch targets fit a 320-point screen.
  grid: { marginHorizontal: -10 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, marginBottom: spacing.xs },
  cell: { flex: 1, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  pastCell: { opacity: 0.35 },
  day: { width: 42, height: 42, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  today: { borderWidth: 2, borderColor: colors.primary },
  selectedDay: { backgroundColor: colors.primary },
}));
