import { useAtomValue, useStore } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCloseScreen } from '@/common/use-close-screen';
import { restoreAlarms } from '@/store/rearm';
import { rearmErrorAtom } from '@/store/scheduler-atoms';
import { Banner } from '@/ui/banner';
import { FormScreen } from '@/ui/form-screen';
import { ModalHeader } from '@/ui/modal-header';
import { spacing } from '@/ui/tokens';

import { CoverageRows } from './coverage-rows';
import { DiagnosticsSection } from './diagnostics-section';
import { PermissionsSection } from './permissions-section';
import { useVerdict } from './readiness-state';
import { TestAlarmPanel } from './test-alarm-panel';
import { VerdictCard } from './verdict-card';

export function WillItRingScreen(): ReactElement {
  const store = useStore();
  const closeScreen = useCloseScreen();
  const verdict = useVerdict();
  const hasRearmFailed = useAtomValue(rearmErrorAtom) !== null;
  return (
    <FormScreen
      header={<ModalHeader title="Will it ring?" navigation="back" onClose={closeScreen} />}
      footer={<TestAlarmPanel />}
    >
      <View>
        <VerdictCard verdict={verdict} />
        {hasRearmFailed && (
          <View style={styles.banner}>
            <Banner
              tone="error"
              message="Your alarms couldn’t be set on this phone"
              action={{ label: 'Retry', onPress: () => void restoreAlarms(store) }}
            />
          </View>
        )}
        <PermissionsSection />
        <DiagnosticsSection />
      </View>
      <CoverageRows />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.md } });
