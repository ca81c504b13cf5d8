import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import Sun from 'lucide-react-native/icons/sun';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { radii, spacing, tones, type Tone } from './tokens';
import { useIsLargeFont } from './use-is-large-font';

const TONE_ICONS: Record<Tone, LucideIcon> = { error: TriangleAlert, warning: CircleAlert, info: Info, dayOff: Sun };

type BannerProps = {
  tone: Tone;
  message: string;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void; isBusy?: boolean };
};

export function Banner({ tone, message, icon = TONE_ICONS[tone], action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isLargeFont = useIsLargeFont();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.banner, isLargeFont && styles.stacked, { backgroundColor: colors[background] }]}>
      <View style={[styles.content, !isLargeFont && styles.fill]}>
        <Icon icon={icon} color={foreground} size={22} />
        <Text role="alert" variant="label" color={foreground} style={styles.fill}>
          {message}
        </Text>
      </View>
      {action && (
        <Button
          {...action}
          size="small"
          variant={{ foreground: background, background: foreground }}
          style={isLargeFont && styles.stackedAction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.group,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  fill: { flex: 1 },
  stackedAction: { alignSelf: 'flex-end' },
});
