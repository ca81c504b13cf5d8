import { AnimatedLegendList } from '@legendapp/list/reanimated';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Building from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { isElsewhereEntry } from '@/domain/city-search';
import { areAlarmsArmedAtom } from '@/store/scheduler-atoms';
import { settingsAtom } from '@/store/stored-data';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { FLOATING_ACTION_BUTTON_CLEARANCE, FloatingActionButton } from '@/ui/floating-action-button';
import { Screen } from '@/ui/screen';
import { TabHeader } from '@/ui/tab-header';
import { spacing } from '@/ui/tokens';
import { fadeInTransition, layoutTransition } from '@/ui/transitions';

import { alarmCardModelsAtom, type AlarmCardModel } from './alarm-card-model';
import { AlarmRow } from './alarm-row';
import { HomeBanner } from './home-banner';
import { SummaryCard } from './summary-card';
import { useRebootNotice } from './use-reboot-notice';
import { WeekStrip } from './week-strip';

function openNewAlarm(): void {
  router.navigate('/alarm/new');
}

function renderAlarmRow({ item }: { item: AlarmCardModel }): ReactElement {
  return (
    <Animated.View entering={fadeInTransition}>
      <AlarmRow model={item} />
    </Animated.View>
  );
}

function ListHeader(): ReactElement {
  // The summary and the week must not promise times that are not armed.
  const showsSchedule = useAtomValue(areAlarmsArmedAtom);
  return (
    <View style={styles.listHeader}>
      <HomeBanner />
      {showsSchedule && <SummaryCard />}
      {showsSchedule && <WeekStrip />}
    </View>
  );
}

function NoAlarms({ cityName }: { cityName: string }): ReactElement {
  const holidaysText = isElsewhereEntry(cityName) ? 'your state’s' : `${cityName}’s`;
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.emptyContent}>
      <HomeBanner />
      <EmptyState
        title="No alarms yet"
        message={`Set one for work days and we’ll keep it quiet on ${holidaysText} public holidays.`}
        action={{ label: 'Add alarm', onPress: openNewAlarm }}
      />
    </ScrollView>
  );
}

export function AlarmsScreen(): ReactElement {
  const models = useAtomValue(alarmCardModelsAtom);
  const cityName = useAtomValue(settingsAtom).cityName ?? 'Choose a city';
  useRebootNotice();

  const cityButton = (
    <Button
      label={cityName}
      aria-label={`Work city, ${cityName}`}
      icon={Building}
      size="small"
      variant="surface"
      onPress={() => router.navigate('/city')}
    />
  );

  return (
    <Screen edges={['top']}>
      <TabHeader title="Alarms" actions={cityButton} />
      {models.length === 0 ? (
        <NoAlarms cityName={cityName} />
      ) : (
        <>
          <AnimatedLegendList
            data={models}
            keyExtractor={(model) => model.alarm.id}
            renderItem={renderAlarmRow}
            recycleItems={false}
            estimatedItemSize={100}
            itemLayoutAnimation={layoutTransition}
            ListHeaderComponent={ListHeader}
            style={styles.list}
            contentContainerStyle={styles.listContent}
          />
          <FloatingActionButton label="Add alarm" onPress={openNewAlarm} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  listContent: { paddingHorizontal: spacing.lg, paddingBottom: FLOATING_ACTION_BUTTON_CLEARANCE },
  listHeader: { gap: 10, paddingBottom: spacing.md },
  emptyContent: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
