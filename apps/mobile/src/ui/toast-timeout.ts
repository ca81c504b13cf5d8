import { AccessibilityInfo, Platform } from 'react-native';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;
const SCREEN_READER_ACTION_TIMEOUT_MS = 30_000;

/** Returns how long a toast stays. A screen reader's user has to navigate to its action before pressing it. */
export async function getToastTimeoutMs(hasAction: boolean): Promise<number> {
  const defaultTimeoutMs = hasAction ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
  // Android's recommendation covers its accessibility services and the "Time to take action" setting.
  if (Platform.OS === 'android') return AccessibilityInfo.getRecommendedTimeoutMillis(defaultTimeoutMs);
  const isVoiceOverOn = Platform.OS === 'ios' && (await AccessibilityInfo.isScreenReaderEnabled());
  return hasAction && isVoiceOverOn ? SCREEN_READER_ACTION_TIMEOUT_MS : defaultTimeoutMs;
}
