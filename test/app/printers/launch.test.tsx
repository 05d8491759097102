import { screen } from '@testing-library/react-native';
import { PermissionsAndroid } from 'react-native';

import { getCalledNativeMethods } from '../../fakes/native-bluetooth';
import { launchApp, press } from '../../support/app-driver';
import { createDeviceService } from '../../support/device-printer';
import { createServicesWithPrinters } from '../../support/stored-printers';

test('launching and viewing saved printers calls no Bluetooth method and asks no permission', async () => {
  const requestPermissions = jest.spyOn(PermissionsAndroid, 'requestMultiple');
  const services = createServicesWithPrinters(['ZQ220Plus']);

  await launchApp({ ...services, printer: { ...services.printer, ...createDeviceService() } });
  await press(/^Zebra ZQ220 Plus/);

  expect(screen.getByLabelText('Shift check')).toBeVisible();
  expect(getCalledNativeMethods()).toEqual([]);
  expect(requestPermissions).not.toHaveBeenCalled();
});
