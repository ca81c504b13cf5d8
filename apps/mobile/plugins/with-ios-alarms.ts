import { copyFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { IOSConfig, withInfoPlist, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

const USAGE_DESCRIPTION = 'Lets your alarms ring on time, even in Silent mode or a Focus.';
const TONE_DIRECTORY = 'modules/alarm-clock/android/src/main/res/raw';
/** Equals `identifier` in RefillTask.swift. */
const REFILL_TASK_IDENTIFIER = 'au.workdayalarm.refill';

const withUsageDescription: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    modConfig.modResults.NSAlarmKitUsageDescription = USAGE_DESCRIPTION;
    return modConfig;
  });

/** expo-background-task's plugin enables the `processing` background mode, which this task also needs. */
const withRefillTask: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const identifiers = (modConfig.modResults.BGTaskSchedulerPermittedIdentifiers as string[] | undefined) ?? [];
    modConfig.modResults.BGTaskSchedulerPermittedIdentifiers = [...new Set([...identifiers, REFILL_TASK_IDENTIFIER])];
    return modConfig;
  });

/** Adds the module's tone files to the root of the app bundle, where AlarmKit and the tone preview read them. */
const withTones: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const projectName = IOSConfig.XcodeUtils.getProjectName(projectRoot);
    const toneDirectory = path.join(projectRoot, TONE_DIRECTORY);

    for (const fileName of readdirSync(toneDirectory).filter((name) => name.endsWith('.wav'))) {
      const filepath = path.join(projectName, fileName);
      copyFileSync(path.join(toneDirectory, fileName), path.join(platformProjectRoot, filepath));
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath,
        groupName: projectName,
        isBuildFile: true,
        project: modConfig.modResults,
      });
    }
    return modConfig;
  });

/** Configures the iOS app for AlarmKit. The module is linked statically, so its App Intents need no registration. */
const withIosAlarms: ConfigPlugin = (config) => withTones(withRefillTask(withUsageDescription(config)));

export default withIosAlarms;
