import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { playHaptic } from './haptics';
import { IconButton } from './icon-button';
import { Text } from './text';
import { spacing } from './tokens';

type StepperProps = {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  formatValue: (value: number) => string;
};

export function Stepper({ label, value, min, max, onChange, formatValue }: StepperProps): ReactElement {
  function changeValue(newValue: number): void {
    playHaptic('selection');
    AccessibilityInfo.announceForAccessibility(formatValue(newValue));
    onChange(newValue);
  }

  return (
    <View role="group" aria-label={label} style={styles.row}>
      <IconButton
        icon={Minus}
        variant="tonal"
        label={`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <Text weight="semibold" align="center" isTabular style={styles.value}>
        {formatValue(value)}
      </Text>
      <IconButton
        icon={Plus}
        variant="tonal"
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  value: { minWidth: 68, flexShrink: 1 },
});
