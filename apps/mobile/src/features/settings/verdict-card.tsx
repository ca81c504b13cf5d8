import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { alarmStatusesAtom } from '@/store/schedule';
import { Icon } from '@/ui/icon';
import { Sunrise } from '@/ui/sunrise';
import { sunriseTextInsets } from '@/ui/sunrise-tokens';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';

import type { Verdict } from './readiness';
import { VERDICT_STYLES } from './verdict-styles';

/** A ready phone stays silent without an alarm, so the card says yes only if one is due to ring. */
function ReadyCard({ title }: { title: string }): ReactElement {
  const hasUpcomingRing = useAtomValue(alarmStatusesAtom).some(({ nextRing }) => nextRing !== null);
  const heading = hasUpcomingRing ? title : 'Your phone is ready';
  useAnnouncement(heading);
  return (
    <View style={[styles.card, styles.readyCard]}>
      <Sunrise variant="workday" layout="card" />
      <Text role="heading" variant="heading" color="onSunrise">
        {heading}
      </Text>
      <Text color="onSunrise" style={styles.readyMessage}>
        {hasUpcomingRing ? 'Every check passed.' : 'Now set an alarm, or switch one on.'}
      </Text>
    </View>
  );
}

function ProblemCard({ verdict: { level, title, summary } }: { verdict: Verdict }): ReactElement {
  const { colors } = useTheme();
  const { icon, foreground, background } = VERDICT_STYLES[level];
  useAnnouncement(title);
  return (
    <View style={[styles.card, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={32} />
      <Text role="heading" variant="heading" color={foreground} style={styles.problemTitle}>
        {title}
      </Text>
      {level !== 'checking' && <Text color={foreground}>{summary}</Text>}
    </View>
  );
}

export function VerdictCard({ verdict }: { verdict: Verdict }): ReactElement {
  return verdict.level === 'ready' ? <ReadyCard title={verdict.title} /> : <ProblemCard verdict={verdict} />;
}

const styles = StyleSheet.create({
  card: { minHeight: 144, gap: spacing.xs, padding: spacing.xl, borderRadius: radii.summary, overflow: 'hidden' },
  readyCard: { paddingBottom: 64 },
  readyMessage: { marginRight: sunriseTextInsets.card - spacing.xl },
  problemTitle: { marginTop: spacing.sm },
});
