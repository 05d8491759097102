import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createPhoneServices } from '@/app/device-services';
import { createDevicePrinterService } from '@/lib/printing/device-printer';
import type { Services } from '@/lib/services/services';
import { registerWatchTask } from '@/lib/watch/phone/background-task';
import { createDeviceWatchTransport } from '@/lib/watch/protocol/device-transport';

const services: Services = {
  ...createPhoneServices(),
  printer: createDevicePrinterService(),
  watchTransport: createDeviceWatchTransport(),
};

registerWatchTask(services);
registerRootComponent(() => createElement(App, { services }));
