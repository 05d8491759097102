import type { ConfigPlugin } from 'expo/config-plugins';

const withPrinters: ConfigPlugin = (config) => config;

export default withPrinters;
