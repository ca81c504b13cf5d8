import { atom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { servicesAtom } from '@/store/app-store';
import { agendaGetterAtom, alarmStatusesAtom } from '@/store/schedule';
import { instantAtom, uses24HourFormatAtom } from '@/store/time';
import { Sunrise } from '@/ui/sunrise';
import { sunriseTextInsets } from '@/ui/sunrise-tokens';
import { Text } from '@/ui/text';
import { TimeText } from '@/ui/time-text';
import { radii, spacing } from '@/ui/tokens';

import { buildHomeSummary } from './home-summary';

const homeSummaryAtom = atom((get) =>
  buildHomeSummary({
    statuses: get(alarmStatusesAtom),
    getAgenda: get(agendaGetterAtom),
    now: get(instantAtom),
    clock: get(servicesAtom).clock,
    uses24HourFormat: get(uses24HourFormatAtom),
  }),
);

export function SummaryCard(): ReactElement {
  const { variant, caption, headline, detail } = useAtomValue(homeSummaryAtom);
  return (
    <View accessible style={styles.card}>
      <Sunrise variant={variant} layout="card" />
      <Text color="onSunrise" weight="semibold">
        {caption}
      </Text>
      <View style={styles.headline}>
        {typeof headline === 'string' ? (
          <Text variant="hero" color="onSunrise">
            {headline}
          </Text>
        ) : (
          <TimeText {...headline} size="summary" color="onSunrise" />
        )}
      </View>
      <Text variant="secondary" color="onSunrise" style={styles.detail}>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingTop: spacing.xl,
    paddingBottom: 44,
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
    borderRadius: radii.summary,
    overflow: 'hidden',
  },
  headline: { minHeight: 79, justifyContent: 'center' },
  detail: { marginRight: sunriseTextInsets.card - spacing.md },
});
