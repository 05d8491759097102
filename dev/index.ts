import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDevServices } from './dev-services';
import { DevApp } from './DevApp';

const services = createDevServices();

registerRootComponent(() => createElement(DevApp, { services }));
