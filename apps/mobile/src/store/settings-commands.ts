import { updateSettings } from '@/db/settings-repository';
import type { Preferences } from '@/domain/settings';

import type { AppStore } from './app-store';
import { commitChange } from './rearm';

export function setPreferences(store: AppStore, changes: Partial<Preferences>): Promise<boolean> {
  return commitChange(store, (transaction) => updateSettings(transaction, changes));
}

export function completeOnboarding(store: AppStore): Promise<boolean> {
  return commitChange(store, (transaction) => updateSettings(transaction, { isOnboarded: true }));
}
