import { useAtomValue } from 'jotai';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { CalendarGrid } from '@/common/calendar-grid';
import { formatMonth } from '@/domain/format';
import { addDays, addMonths, getMonthStart, type LocalDate } from '@/domain/local-time';
import { todayAtom } from '@/store/time';
import { Button } from '@/ui/button';
import { playHaptic } from '@/ui/haptics';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';

import { MonthDayCell } from './month-day-cell';
import { MonthLegend } from './month-legend';
import { useMonthSwipe } from './use-month-swipe';

type MonthCalendarProps = { monthStart: LocalDate; onMonthChange: (monthStart: LocalDate) => void };

/** Pages from the current month onwards. */
export function MonthCalendar({ monthStart, onMonthChange }: MonthCalendarProps): ReactElement {
  const { colors } = useTheme();
  const currentMonthStart = getMonthStart(useAtomValue(todayAtom));
  const isCurrentMonth = monthStart === currentMonthStart;

  function showMonth(newMonthStart: LocalDate): void {
    AccessibilityInfo.announceForAccessibility(formatMonth(newMonthStart));
    onMonthChange(newMonthStart);
  }

  function moveMonth(monthCount: number): void {
    const newMonthStart = addMonths(monthStart, monthCount);
    if (newMonthStart < currentMonthStart) return;
    playHaptic('selection');
    showMonth(newMonthStart);
  }

  const { offsetX, swipeGesture } = useMonthSwipe(moveMonth);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <View style={styles.header}>
        <Text role="heading" variant="subheading" style={styles.title}>
          {formatMonth(monthStart)}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          isDisabled={isCurrentMonth}
          onPress={() => moveMonth(-1)}
        />
        <IconButton icon={ChevronRight} label="Next month" onPress={() => moveMonth(1)} />
      </View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={dragStyle}>
          <CalendarGrid
            startDate={monthStart}
            endDate={addDays(addMonths(monthStart, 1), -1)}
            renderDay={(date) => <MonthDayCell date={date} />}
          />
        </Animated.View>
      </GestureDetector>
      <MonthLegend />
      {!isCurrentMonth && (
        <Button
          label="Back to today"
          size="small"
          variant="tonal"
          onPress={() => showMonth(currentMonthStart)}
          style={styles.todayButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.sm, borderRadius: radii.card, overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: spacing.sm },
  todayButton: { alignSelf: 'center' },
});
