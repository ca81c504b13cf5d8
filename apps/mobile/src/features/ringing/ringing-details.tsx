import { useAtomValue } from 'jotai';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getDisplayLabel } from '@/domain/alarm-text';
import { formatLongDate, formatTime, getTimeParts } from '@/domain/format';
import { getDatePart, getTimePart } from '@/domain/local-time';
import type { ActiveRing } from '@/domain/scheduler-state';
import { nowAtom, uses24HourFormatAtom } from '@/store/time';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { TimeText } from '@/ui/time-text';
import { radii, spacing } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';

const TALL_SCREEN_HEIGHT = 720;

/** The current date and time, and the label and reason of each sounding ring. */
export function RingingDetails({ rings }: { rings: ActiveRing[] }): ReactElement {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const now = useAtomValue(nowAtom);
  const uses24HourFormat = useAtomValue(uses24HourFormatAtom);
  const reasons = [...new Set(rings.flatMap((ring) => ring.reason ?? []))];
  useAnnouncement(
    rings.map((ring) => `${getDisplayLabel(ring)}, ${formatTime(ring.time, uses24HourFormat)}`).join('. '),
  );

  return (
    <View style={[styles.details, height >= TALL_SCREEN_HEIGHT && styles.detailsOnTallScreen]}>
      <Text variant="button" weight="regular" align="center" maxFontSizeMultiplier={1.5}>
        {formatLongDate(getDatePart(now))}
      </Text>
      <TimeText {...getTimeParts(getTimePart(now), uses24HourFormat)} size="ringing" />
      {rings.map((ring) => (
        <Text key={ring.alarmId} role="heading" variant="heading" weight="semibold" align="center">
          {getDisplayLabel(ring)}
        </Text>
      ))}
      {reasons.map((reason) => (
        <View key={reason} style={[styles.reason, { backgroundColor: colors.dayOffContainer }]}>
          <Icon icon={Sun} color="dayOff" size={18} />
          <Text color="dayOff" weight="semibold" maxFontSizeMultiplier={1.5} style={styles.reasonText}>
            {reason}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  detailsOnTallScreen: { paddingTop: 72 },
  reason: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radii.group,
  },
  reasonText: { flexShrink: 1 },
});
