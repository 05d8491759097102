import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

// 600 dp is Android's own threshold for a tablet.
const KOTLIN_SOURCE = `    if (resources.configuration.smallestScreenWidthDp < 600) {
      requestedOrientation = android.content.pm.ActivityInfo.SCREEN_ORIENTATION_PORTRAIT
    }`;

/** Locks Android phones to portrait. The manifest's `screenOrientation` would lock tablets too. */
const withPortraitPhones: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'portrait-phones',
      src: modConfig.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return modConfig;
  });

export default withPortraitPhones;
