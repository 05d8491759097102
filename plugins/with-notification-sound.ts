import { cp } from 'node:fs/promises';
import path from 'node:path';

import {
  type ConfigPlugin,
  IOSConfig,
  withDangerousMod,
  withXcodeProject,
} from 'expo/config-plugins';

interface Options {
  /** Relative to the project root. The file name must be a valid Android resource name. */
  soundPath: string;
}

const withAndroidSound: ConfigPlugin<Options> = (config, { soundPath }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, soundPath),
        path.join(platformProjectRoot, 'app/src/main/res/raw', path.basename(soundPath)),
      );
      return modConfig;
    },
  ]);

const withIosSound: ConfigPlugin<Options> = (config, { soundPath }) =>
  withXcodeProject(config, (modConfig) => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    IOSConfig.XcodeUtils.ensureGroupRecursively(modConfig.modResults, 'Resources');
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: path.relative(platformProjectRoot, path.join(projectRoot, soundPath)),
      groupName: 'Resources',
      project: modConfig.modResults,
      isBuildFile: true,
    });
    return modConfig;
  });

/** Adds a notification sound as a native resource. expo-asset's plugin does not accept WAV. */
const withNotificationSound: ConfigPlugin<Options> = (config, options) =>
  withIosSound(withAndroidSound(config, options), options);

export default withNotificationSound;
