import { expect, type Page } from '@playwright/test';

import type { LocalDate, LocalTime } from '@/domain/local-time';

import { waitForIdleDom } from './wait-for-idle-dom';
import type { DeviceControls } from '../../src/device/device-controls';
import type { Scenario } from '../../src/device/scenario';

/** The evening before Australia Day, a Tuesday. */
const DEFAULT_NOW = '2027-01-25T21:40';

type Control<Name extends keyof DeviceControls> = (...args: Parameters<DeviceControls[Name]>) => Promise<void>;

/** Drives the app, alone in a phone-sized page. Each method resolves when the screen has stopped changing. */
export class Preview {
  private pendingScenario: Scenario | null = null;

  private constructor(
    readonly page: Page,
    private readonly fontScale: number,
  ) {}

  static async attachToPage(page: Page, fontScale: number): Promise<Preview> {
    const preview = new Preview(page, fontScale);
    await page.exposeFunction('takeScenario', () => {
      const scenario = preview.pendingScenario;
      preview.pendingScenario = null;
      return scenario;
    });
    return preview;
  }

  /** Launches the app at `route` on an erased phone: by default in Melbourne, synced, with every permission. */
  async openRoute(route: string, scenario: Partial<Scenario> = {}): Promise<void> {
    const now = scenario.now ?? DEFAULT_NOW;
    this.pendingScenario = {
      now,
      city: 'Melbourne',
      isOnboarded: scenario.city !== null,
      syncedAt: now,
      alarms: [],
      daysOff: [],
      ignoredHolidayDates: [],
      preferences: {},
      permissions: {},
      diagnostics: {},
      faults: {},
      platform: 'android',
      uses24HourFormat: false,
      fontScale: this.fontScale,
      ...scenario,
    };
    await this.page.goto(route);
    await this.waitForLaunch();
  }

  readonly setTime: Control<'setTime'> = (time) => this.callControl('setTime', time);
  readonly advanceClock: Control<'advanceClock'> = (minuteCount) => this.callControl('advanceClock', minuteCount);
  readonly jumpToNextRing: Control<'jumpToNextRing'> = () => this.callControl('jumpToNextRing');
  readonly setPermission: Control<'setPermission'> = (name, status) => this.callControl('setPermission', name, status);
  readonly setDiagnostic: Control<'setDiagnostic'> = (name, status) => this.callControl('setDiagnostic', name, status);
  readonly setFaults: Control<'setFaults'> = (faults) => this.callControl('setFaults', faults);

  async rebootDevice(): Promise<void> {
    await Promise.all([this.page.waitForEvent('load'), this.page.evaluate(() => window.deviceControls?.reboot())]);
    await this.waitForLaunch();
  }

  async reloadPage(): Promise<void> {
    await this.page.reload();
    await this.waitForLaunch();
  }

  /** Enters `time` in the open time picker and confirms it. */
  async pickTime(time: LocalTime): Promise<void> {
    const picker = this.page.locator('.picker');
    await picker.waitFor();
    let hour = Number(time.slice(0, 2));
    const periodButton = picker.getByRole('button', { name: hour < 12 ? 'am' : 'pm', exact: true });
    if (await periodButton.isVisible()) {
      await periodButton.click();
      hour = hour % 12 || 12;
    }
    await picker.getByLabel('Hour').fill(String(hour));
    await picker.getByLabel('Minute').fill(time.slice(3));
    await this.confirmPicker();
  }

  /** Selects `date` in the open date picker and confirms it. */
  async pickDate(date: LocalDate): Promise<void> {
    const picker = this.page.locator('.picker');
    await picker.waitFor();
    const dateButton = picker.locator(`button[value="${date}"]`);
    while (!(await dateButton.isVisible())) {
      const monthStart = (await picker.locator('[data-month-start]').getAttribute('data-month-start')) ?? '';
      await picker.getByLabel(date < monthStart ? 'Previous month' : 'Next month').click();
    }
    await dateButton.click();
    await this.confirmPicker();
  }

  async waitUntilIdle(): Promise<void> {
    await this.page.evaluate(waitForIdleDom);
  }

  private async confirmPicker(): Promise<void> {
    await this.page.locator('.picker').getByRole('button', { name: 'OK' }).click();
    await this.waitUntilIdle();
  }

  private async waitForLaunch(): Promise<void> {
    await expect(this.page.locator('#root'), 'the app renders text').toContainText(/\S/, { timeout: 30_000 });
    expect(await this.page.locator('.start-error').allTextContents(), 'preview start errors').toEqual([]);
    await this.waitUntilIdle();
  }

  private async callControl(name: keyof DeviceControls, ...args: unknown[]): Promise<void> {
    await this.page.evaluate(
      ({ name, args }) => {
        if (!window.deviceControls) throw new Error(`${name} requires a launched app; call openRoute first`);
        return Reflect.apply(window.deviceControls[name], undefined, args) as unknown;
      },
      { name, args },
    );
    await this.waitUntilIdle();
  }
}
