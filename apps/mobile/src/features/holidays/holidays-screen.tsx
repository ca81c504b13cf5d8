import { LegendList } from '@legendapp/list/react-native';
import { atom, useAtomValue } from 'jotai';
import { useMemo, useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { NotArmedBanner } from '@/common/not-armed-banner';
import { useHolidaySync } from '@/common/use-holiday-sync';
import { getMonthStart } from '@/domain/local-time';
import { advisoriesAtom, daysOffAtom, holidaysAtom } from '@/store/stored-data';
import { todayAtom } from '@/store/time';
import { Screen } from '@/ui/screen';
import { SegmentedControl } from '@/ui/segmented-control';
import { useTheme } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { AreaNote } from './area-note';
import type { CalendarSources } from './calendar-entries';
import { HolidaysHeader } from './holidays-header';
import { ListFooter } from './list-footer';
import { ListItemView } from './list-item-view';
import { buildMonthItems, buildUpcomingItems } from './list-items';
import { MonthCalendar } from './month/month-calendar';
import { MonthNote } from './month/month-note';
import { SyncNotice } from './sync-notice';

const ESTIMATED_ROW_HEIGHT = 74;

const VIEW_OPTIONS = [
  { value: 'list', label: 'List' },
  { value: 'month', label: 'Month' },
] as const;

const calendarSourcesAtom = atom((get): CalendarSources => ({
  holidays: get(holidaysAtom),
  advisories: get(advisoriesAtom),
  daysOff: get(daysOffAtom),
}));

export function HolidaysScreen(): ReactElement {
  const { colors } = useTheme();
  const today = useAtomValue(todayAtom);
  const sources = useAtomValue(calendarSourcesAtom);
  const { runSync } = useHolidaySync({ showsFailureInline: true });
  const [view, setView] = useState<'list' | 'month'>('list');
  const [chosenMonthStart, setChosenMonthStart] = useState(getMonthStart(today));
  const [isPullRefreshing, setIsPullRefreshing] = useState(false);

  // The chosen month can end while the tab stays mounted.
  const monthStart = chosenMonthStart > today ? chosenMonthStart : getMonthStart(today);
  const isListView = view === 'list';
  const items = useMemo(
    () => (isListView ? buildUpcomingItems(sources, today) : buildMonthItems(sources, monthStart, today)),
    [isListView, sources, monthStart, today],
  );

  async function refreshByPull(): Promise<void> {
    setIsPullRefreshing(true);
    await runSync();
    setIsPullRefreshing(false);
  }

  return (
    <Screen edges={['top']}>
      <LegendList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ListItemView item={item} />
          </View>
        )}
        recycleItems
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        ListHeaderComponent={
          <>
            <HolidaysHeader />
            <View style={styles.controls}>
              <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
              <NotArmedBanner />
              <SyncNotice isPageEmpty={isListView && items.length === 0} />
              <AreaNote />
              {!isListView && (
                <>
                  <MonthCalendar monthStart={monthStart} onMonthChange={setChosenMonthStart} />
                  <MonthNote monthStart={monthStart} hasEntries={items.length > 0} />
                </>
              )}
            </View>
          </>
        }
        ListFooterComponent={isListView ? <ListFooter /> : null}
        refreshControl={
          <RefreshControl
            refreshing={isPullRefreshing}
            onRefresh={() => void refreshByPull()}
            colors={[colors.accentText]}
            tintColor={colors.accentText}
            progressBackgroundColor={colors.surface}
          />
        }
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: spacing.xxl },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  item: { paddingHorizontal: spacing.lg },
});
