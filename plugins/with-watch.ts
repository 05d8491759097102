import { type ConfigPlugin, withPlugins } from 'expo/config-plugins';

/** Adds the target in watch/apple/App to the Xcode project. modules/wear-link needs no plugin. */
const withWatch: ConfigPlugin = (config) =>
  withPlugins(config, [
    ['@bacons/apple-targets', { root: './watch/apple', appleTeamId: process.env.APPLE_TEAM_ID }],
  ]);

export default withWatch;
