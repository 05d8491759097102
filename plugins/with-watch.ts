import type { ConfigPlugin } from 'expo/config-plugins';

const withWatch: ConfigPlugin = (config) => config;

export default withWatch;
