import { readFileSync } from 'node:fs';
import path from 'node:path';

import { IOSConfig } from 'expo/config-plugins';

import { TONES } from '@/domain/tones';

import { runPrebuild, type Prebuild } from './run-prebuild';

const PROJECT_NAME = 'WorkdayAlarm';
const TONE_FILE_NAMES = TONES.map(({ id }) => `tone_${id}.wav`);

let prebuild: Prebuild;

beforeAll(() => {
  prebuild = runPrebuild('ios');
}, 300_000);

afterAll(() => prebuild?.remove());

const readInfoPlist = () => prebuild.readFile(`${PROJECT_NAME}/Info.plist`);
const readXcodeProject = () => IOSConfig.XcodeUtils.getPbxproj(prebuild.projectDirectory);

function listPermittedTaskIdentifiers() {
  const [, items] = readInfoPlist().match(/<key>BGTaskSchedulerPermittedIdentifiers<\/key>\s*<array>(.*?)<\/array>/s)!;
  return [...items!.matchAll(/<string>(.*?)<\/string>/g)].map(([, identifier]) => identifier);
}

describe('Info.plist', () => {
  test('has an AlarmKit usage description', () => {
    expect(readInfoPlist()).toMatch(/<key>NSAlarmKitUsageDescription<\/key>\s*<string>\w[^<]+<\/string>/);
  });

  test('has the URL scheme that notification taps open', () => {
    expect(readInfoPlist()).toContain('<string>workdayalarm</string>');
  });

  test('allows the background task', () => {
    expect(readInfoPlist()).toMatch(/<key>UIBackgroundModes<\/key>\s*<array>(?:(?!<\/array>).)*processing/s);
  });

  test('permits the identifier of the background task', () => {
    expect(listPermittedTaskIdentifiers()).toContain('com.expo.modules.backgroundtask.processing');
  });

  test('permits the identifier that RefillTask.swift registers', () => {
    const source = prebuild.readFile('../modules/alarm-clock/ios/RefillTask.swift');

    expect(listPermittedTaskIdentifiers()).toContain(source.match(/let identifier = "(.+)"/)![1]);
  });

  test('asks for neither the location nor the microphone', () => {
    expect(readInfoPlist()).not.toMatch(/NSLocation|NSMicrophone/);
  });
});

describe('the deployment target', () => {
  test('of the Podfile is 26.0, without which autolinking skips the module', () => {
    expect(JSON.parse(prebuild.readFile('Podfile.properties.json'))['ios.deploymentTarget']).toBe('26.0');
  });

  test.each(['Debug', 'Release'])('of the app is 26.0 in %s', (configurationName) => {
    const project = readXcodeProject();

    expect(project.getBuildProperty('IPHONEOS_DEPLOYMENT_TARGET', configurationName, PROJECT_NAME)).toBe('26.0');
  });
});

test('autolinking registers the pod, the module and the app delegate subscriber', () => {
  const { modules } = prebuild.resolveAutolinking<{ modules: { packageName: string }[] }>();

  expect(modules.find(({ packageName }) => packageName === 'alarm-clock')).toMatchObject({
    pods: [{ podName: 'AlarmClock' }],
    modules: [{ class: 'AlarmClockModule' }],
    appDelegateSubscribers: ['AlarmClockAppDelegateSubscriber'],
  });
});

describe('the tones', () => {
  test('are resources of the app target', () => {
    const project = readXcodeProject();

    const { files } = project.pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid);

    expect(files.map(({ comment }: { comment: string }) => comment)).toEqual(
      expect.arrayContaining(TONE_FILE_NAMES.map((fileName) => `${fileName} in Resources`)),
    );
  });

  test.each(TONE_FILE_NAMES)('%s is the file that Android plays', (fileName) => {
    const rawDirectory = path.join(prebuild.projectDirectory, 'modules/alarm-clock/android/src/main/res/raw');

    const bundledTone = readFileSync(path.join(prebuild.nativeDirectory, PROJECT_NAME, fileName));

    expect(bundledTone.equals(readFileSync(path.join(rawDirectory, fileName)))).toBe(true);
  });
});
