import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { missingPermissionsAtom, permissionDetailsAtom } from '@/common/permission-details';
import { PrivacyStatement } from '@/common/privacy-statement';
import { StatusRow } from '@/common/status-row';
import { useCommandRunner } from '@/common/use-command-runner';
import { isPermissionMissing } from '@/domain/scheduler-state';
import { completeOnboarding } from '@/store/settings-commands';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';
import { TabHeader } from '@/ui/tab-header';
import { spacing } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';

import { OnboardingHero, useHasRoomForHero } from './onboarding-hero';
import { usePermissionRequests } from './use-permission-requests';

const MISSING_HEADING = { title: 'Let your alarm ring', message: 'Without these, your phone can’t wake you on time.' };
const GRANTED_HEADING = { title: 'Ready to wake you', message: 'Your phone will let your alarms ring on time.' };

export function PermissionsScreen(): ReactElement {
  const permissions = useAtomValue(permissionDetailsAtom);
  const missingNames = useAtomValue(missingPermissionsAtom).map(({ name }) => name);
  const { refusedPermission, requestPermissions } = usePermissionRequests();
  const runCommand = useCommandRunner();
  const showsHero = useHasRoomForHero();
  const { title, message } = missingNames.length > 0 ? MISSING_HEADING : GRANTED_HEADING;
  const refusalMessage =
    refusedPermission && `“${refusedPermission.title}” is still off. Try again, or fix it later in Settings.`;
  useAnnouncement(refusalMessage);
  const finishOnboarding = (): void => void runCommand(completeOnboarding);

  return (
    <Screen edges={showsHero ? ['bottom'] : ['top', 'bottom']}>
      {showsHero && <OnboardingHero title={title} message={message} />}
      <ScrollView alwaysBounceVertical={false}>
        {!showsHero && <TabHeader title={title} subtitle={message} />}
        <View style={styles.body}>
          {refusalMessage && <Banner tone="warning" message={refusalMessage} />}
          <RowGroup>
            {permissions.map(({ name, icon, title, reason, status }) => (
              <StatusRow
                key={name}
                icon={icon}
                title={title}
                subtitle={status === 'blocked' ? 'Switch it on in your phone’s settings' : reason}
                okLabel="Allowed"
                action={
                  isPermissionMissing(status)
                    ? {
                        label: status === 'blocked' ? 'Settings' : 'Switch on',
                        variant: 'tonal',
                        onPress: () => void requestPermissions([name]),
                      }
                    : undefined
                }
              />
            ))}
          </RowGroup>
          <PrivacyStatement />
        </View>
      </ScrollView>
      <View style={styles.footer}>
        {missingNames.length > 0 ? (
          <>
            <Button label="Allow" onPress={() => void requestPermissions(missingNames)} />
            <Button label="Later" variant="text" onPress={finishOnboarding} />
          </>
        ) : (
          <Button label="Continue" onPress={finishOnboarding} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
