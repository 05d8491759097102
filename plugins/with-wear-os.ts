import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withAndroidStyles,
  withGradleProperties,
  withPlugins,
} from 'expo/config-plugins';

/** Wear OS 3. */
const MIN_SDK_VERSION = '30';

const withWatchManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    modConfig.modResults.manifest['uses-feature'] = [
      { $: { 'android:name': 'android.hardware.type.watch', 'android:required': 'true' } },
    ];
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults),
      'com.google.android.wearable.standalone',
      'false',
    );
    return modConfig;
  });

const withMinSdkVersion: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'android.minSdkVersion',
      MIN_SDK_VERSION,
    );
    return modConfig;
  });

/** The template's launch window is white, which dazzles at night. */
const withBlackWindow: ConfigPlugin = (config) =>
  withAndroidStyles(config, (modConfig) => {
    for (const name of ['AppTheme', 'Theme.App.SplashScreen']) {
      modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
        add: true,
        parent: { name },
        name: 'android:windowBackground',
        value: '@android:color/black',
      });
    }
    return modConfig;
  });

/** Turns the Android project of watch/wear-os into a Wear OS app that needs its phone. */
const withWearOs: ConfigPlugin = (config) =>
  withPlugins(config, [withWatchManifest, withMinSdkVersion, withBlackWindow]);

export default withWearOs;
