import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SYNC_FAILURE_MESSAGES } from '@/domain/sync-text';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';

import type { CityChoice } from './use-city-choice';

function getConfirmLabel({ city, isDownloading }: CityChoice): string {
  if (city === null) return 'Choose a city';
  return isDownloading ? 'Downloading holidays…' : `Continue with ${city.name}`;
}

export function CityPickerFooter({ choice, onDone }: { choice: CityChoice; onDone: () => void }): ReactElement {
  const { city, isDownloading, failure } = choice;
  const confirmCity = (): void => void choice.confirmCity();
  useAnnouncement(failure && SYNC_FAILURE_MESSAGES[failure]);

  if (failure === null) {
    return (
      <View style={styles.footer}>
        <Button
          label={getConfirmLabel(choice)}
          isBusy={isDownloading}
          isDisabled={city === null}
          onPress={confirmCity}
        />
      </View>
    );
  }
  if (failure === 'cityNotSupported') {
    return (
      <View style={styles.footer}>
        <Banner tone="error" message={SYNC_FAILURE_MESSAGES[failure]} />
        <Text variant="secondary" color="textSecondary" align="center">
          Choose a nearby city, or go on without holidays.
        </Text>
        <Button label="Continue" variant="tonal" onPress={onDone} />
      </View>
    );
  }
  return (
    <View style={styles.footer}>
      <Banner
        tone="warning"
        icon={failure === 'offline' ? CloudOff : undefined}
        message={SYNC_FAILURE_MESSAGES[failure]}
        action={{ label: 'Try again', onPress: confirmCity }}
      />
      <Button label="Continue" onPress={onDone} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
