import { useAtomValue } from 'jotai';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCommandRunner } from '@/common/use-command-runner';
import { useTimeFormatter } from '@/common/use-time-formatter';
import { describeRepeat } from '@/domain/alarm-text';
import { getTimeParts } from '@/domain/format';
import { setAlarmEnabled } from '@/store/alarm-commands';
import { uses24HourFormatAtom } from '@/store/time';
import { Icon } from '@/ui/icon';
import { Pressable } from '@/ui/pressable';
import { Switch } from '@/ui/switch';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { TimeText } from '@/ui/time-text';
import { radii, spacing } from '@/ui/tokens';
import { useIsLargeFont } from '@/ui/use-is-large-font';

import { AlarmCardAction } from './alarm-card-action';
import type { AlarmCardModel } from './alarm-card-model';
import { CardStatusLine, describeCardStatus } from './card-status-line';

/** On a narrower screen the action button moves below the text. */
const MIN_INLINE_ACTION_WIDTH = 360;
const INLINE_ACTION_WIDTH = 100;

const HOLIDAY_MODE_DISPLAY = {
  ring: { icon: CalendarCheck, description: 'rings on holidays' },
  skip: { icon: CalendarOff, description: 'skips holidays' },
  altTime: { icon: CalendarClock, description: 'different time on holidays' },
};

type AlarmCardProps = { model: AlarmCardModel; onPress: () => void; onDelete: () => void };

export function AlarmCard({ model: { alarm, status, action }, onPress, onDelete }: AlarmCardProps): ReactElement {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const isActionInline = !useIsLargeFont() && width >= MIN_INLINE_ACTION_WIDTH;
  const uses24HourFormat = useAtomValue(uses24HourFormatAtom);
  const formatTime = useTimeFormatter();
  const runCommand = useCommandRunner();

  const textColor = alarm.enabled ? 'text' : 'textSecondary';
  const alarmName = `${formatTime(alarm.time)} ${alarm.label || 'alarm'}`;
  const repeatText = describeRepeat(alarm);
  const holidayMode = HOLIDAY_MODE_DISPLAY[alarm.holidayMode];
  // The visible text comes first and in order, so that voice control finds the card by it.
  const spokenParts = [
    formatTime(alarm.time),
    alarm.label,
    repeatText,
    describeCardStatus(status, formatTime),
    holidayMode.description,
  ];

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <Pressable
        aria-label={spokenParts.filter(Boolean).join(', ')}
        accessibilityHint="Opens the editor"
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete()}
        onPress={onPress}
        style={styles.body}
      >
        <TimeText {...getTimeParts(alarm.time, uses24HourFormat)} size="card" color={textColor} />
        <View style={[styles.details, action && isActionInline && styles.besideAction]}>
          <View style={styles.summary}>
            <Text color={textColor} style={styles.summaryText}>
              {alarm.label !== '' && <Text weight="semibold">{alarm.label} · </Text>}
              {repeatText}
            </Text>
            <Icon
              icon={holidayMode.icon}
              size={16}
              color={alarm.enabled && alarm.holidayMode !== 'ring' ? 'dayOff' : 'textSecondary'}
            />
          </View>
          <CardStatusLine status={status} />
        </View>
      </Pressable>
      <View style={styles.switch}>
        <Switch
          label={alarmName}
          value={alarm.enabled}
          onChange={(enabled) => void runCommand((store) => setAlarmEnabled(store, alarm.id, enabled))}
        />
      </View>
      {action && (
        <View style={isActionInline ? styles.inlineAction : styles.stackedAction}>
          <AlarmCardAction alarm={alarm} alarmName={alarmName} action={action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  body: { paddingHorizontal: spacing.xl, paddingTop: 14, paddingBottom: spacing.lg },
  details: { gap: spacing.xxs },
  besideAction: { marginRight: INLINE_ACTION_WIDTH },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summaryText: { flexShrink: 1 },
  switch: { position: 'absolute', top: 14, right: spacing.xl },
  inlineAction: { position: 'absolute', bottom: spacing.sm, right: spacing.lg },
  stackedAction: {
    alignItems: 'flex-start',
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
