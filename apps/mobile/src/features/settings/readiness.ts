import type { Holiday } from '@workday-alarm/holiday-api';

import { formatCount } from '@/domain/format';
import { listCoveredYears } from '@/domain/holiday-coverage';
import type { LocalDateTime } from '@/domain/local-time';
import type { Diagnostics, PermissionName } from '@/domain/scheduler-state';
import { getLastSyncAt, isSyncOlderThan, STALE_AFTER_DAY_COUNT, type Settings } from '@/domain/settings';

export type HolidayCoverage = { isProblem: boolean; description: string };

export type ReadinessChecks = {
  platform: 'android' | 'ios';
  missingPermissionNames: PermissionName[];
  /** `failed`: the scheduler could not read them. */
  diagnostics: Diagnostics | 'loading' | 'failed';
  hasRearmFailed: boolean;
  hasHolidayProblem: boolean;
};

export type Verdict = {
  level: 'checking' | 'ready' | 'atRisk' | 'cannotRing';
  title: string;
  /** A few words for the row in Settings. */
  summary: string;
};

export function getHolidayCoverage(
  settings: Settings,
  holidays: readonly Holiday[],
  missingYear: number | null,
  now: LocalDateTime,
): HolidayCoverage {
  const lastYear = listCoveredYears(holidays).at(-1);
  if (getLastSyncAt(settings) === null || lastYear === undefined) {
    return { isProblem: true, description: 'Holidays not synced' };
  }
  if (missingYear !== null) return { isProblem: true, description: `Holiday data missing for ${missingYear}` };
  if (isSyncOlderThan(settings, STALE_AFTER_DAY_COUNT, now)) {
    return { isProblem: true, description: 'Not updated for over a week' };
  }
  return { isProblem: false, description: `${settings.cityName}, to the end of ${lastYear}` };
}

function countDiagnosticProblems(diagnostics: ReadinessChecks['diagnostics']): number {
  if (diagnostics === 'loading') return 0;
  if (diagnostics === 'failed') return 1;
  return Object.values(diagnostics).filter((status) => status === 'problem').length;
}

/** Missing holidays cause an extra ring, never silence, and an iOS alarm does not depend on notifications. */
function getRiskTitle({ platform, missingPermissionNames, diagnostics, hasHolidayProblem }: ReadinessChecks): string {
  const isRingPermissionMissing = platform === 'android' && missingPermissionNames.length > 0;
  if (isRingPermissionMissing || countDiagnosticProblems(diagnostics) > 0) return 'It might not wake you';
  return hasHolidayProblem ? 'Yes, but check holidays' : 'Yes, but notifications are off';
}

export function getVerdict(checks: ReadinessChecks): Verdict {
  const { missingPermissionNames, diagnostics, hasRearmFailed, hasHolidayProblem } = checks;
  if (hasRearmFailed || missingPermissionNames.includes('exactAlarm')) {
    return { level: 'cannotRing', title: 'No, not yet', summary: 'Alarms can’t ring' };
  }

  const problemCount = missingPermissionNames.length + countDiagnosticProblems(diagnostics) + Number(hasHolidayProblem);
  if (problemCount > 0) {
    return { level: 'atRisk', title: getRiskTitle(checks), summary: `${formatCount(problemCount, 'thing')} to fix` };
  }
  if (diagnostics === 'loading') return { level: 'checking', title: 'Checking…', summary: 'Checking…' };
  return { level: 'ready', title: 'Yes, you’re all set', summary: 'Nothing to fix' };
}
