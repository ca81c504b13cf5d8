import path from 'node:path';

import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { AppState, StyleSheet, type LayoutRectangle } from 'react-native';
import type { TestInstance } from 'test-renderer';

import type { LocalDateTime } from '@/domain/local-time';
import { AppProviders } from '@/shell/app-providers';

import { createTestApp, type TestApp, type TestAppOptions } from './create-test-app';
import { fakePickers } from './fakes/fake-pickers';

const ROUTES_DIRECTORY = path.join(__dirname, '../src/app');
/** Tall enough for a virtualised list to render the rows that a test looks for. */
const LIST_LAYOUT = { x: 0, y: 0, width: 390, height: 4000 };
const ROW_LAYOUT = { x: 0, y: 0, width: 390, height: 74 };

const measuredElements = new WeakSet<TestInstance>();

function isScrollView({ type }: TestInstance) {
  return type === 'RCTScrollView';
}

function isListRow({ props }: TestInstance) {
  return props.onLayout !== undefined && StyleSheet.flatten(props.style)?.position === 'absolute';
}

async function emitFirstLayout(isTarget: (element: TestInstance) => boolean, layout: LayoutRectangle) {
  const elements = screen.container.queryAll((element) => isTarget(element) && !measuredElements.has(element));
  if (elements.length === 0) return;
  elements.forEach((element) => measuredElements.add(element));
  await act(() => elements.forEach((element) => element.props.onLayout?.({ nativeEvent: { layout } })));
  await act(() => jest.advanceTimersByTimeAsync(500));
}

/** Runs pending promises and animations. LegendList needs layout events to render rows and to accept presses. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(500));
  await emitFirstLayout(isScrollView, LIST_LAYOUT);
  await emitFirstLayout(isListRow, ROW_LAYOUT);
}

/** Presses the control with `role` and accessible `name`, then flushes updates. */
export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.setup({ advanceTimers: jest.advanceTimersByTime }).press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function enterText(label: string | RegExp, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Confirms `value`, such as `06:30` or `2027-01-26`, in the open time or date picker. */
export function confirmPicker(value: string) {
  return enterText('Picker', value);
}

/** Runs `action`, such as a store command or a fake's control, outside the screens, then flushes updates. */
export async function runExternally(action: () => unknown) {
  await act(async () => void (await action()));
  await flushUpdates();
}

/** Waits until the ringing screen has shown its outcome and closed. */
export function waitForRingingToClose() {
  return runExternally(() => jest.advanceTimersByTimeAsync(1200));
}

/** Lets time pass with the app open: triggers fire, and then the screens' minute timer. */
export async function advanceClockTo(app: TestApp, dateTime: LocalDateTime) {
  await runExternally(() => app.clock.advanceTo(dateTime));
  await runExternally(() => jest.advanceTimersByTimeAsync(60_000));
}

export function returnToForeground() {
  const calls = jest.mocked(AppState.addEventListener).mock.calls.filter(([type]) => type === 'change');
  return runExternally(() => calls.forEach(([, listener]) => listener('active')));
}

/** Creates a seeded app without rendering it, for a test that changes its state before the launch. */
export function prepareApp(options: TestAppOptions = {}) {
  return createTestApp(options, fakePickers);
}

/** Renders the real routes of `app`, starting at `url`. */
export async function launchApp(app: TestApp, url = '/') {
  jest.mocked(AppState.addEventListener).mockClear();
  const wrapper = ({ children }: PropsWithChildren) => <AppProviders services={app.services}>{children}</AppProviders>;
  const { getPathname, getRouterState } = await renderRouter(ROUTES_DIRECTORY, { initialUrl: url, wrapper });
  await flushUpdates();
  return { ...app, getPathname, getRouterState };
}

export async function renderApp({ url, ...options }: TestAppOptions & { url?: string } = {}) {
  return launchApp(await prepareApp(options), url);
}
