import { encodeLatin1 } from '@/lib/printing/bytes';
import { parseCpclBattery, parseCpclStatus } from '@/lib/printing/drivers/cpcl';
import { parseEscPosBattery, parseEscPosStatusByte } from '@/lib/printing/drivers/esc-pos';

test.each([
  ['paper present', [0x12], 0x12],
  ['paper out', [0x72], 0x72],
  ['stopped at paper end', [0x32], 0x32],
  ['no reply', [], null],
  ['invalid fixed bits', [0xff, 0x00], null],
  ['a late battery reply', [0x37, 0x45, 0x32, 0x00], null],
  ['the start of a late battery reply', [0x37, 0x45, 0x32], null],
  ['the end of a late battery reply, then a status', [0x32, 0x00, 0x12], 0x12],
])('parseEscPosStatusByte: %s', (_name, reply, expected) => {
  expect(parseEscPosStatusByte(Uint8Array.from(reply))).toBe(expected);
});

test.each([
  [[0x37, 0x45, 0x30, 0x00], 'full'],
  [[0x37, 0x45, 0x31, 0x00], 'high'],
  [[0x37, 0x45, 0x32, 0x00], 'medium'],
  [[0x37, 0x45, 0x33, 0x00], 'low'],
  [[0x37, 0x45, 0x34, 0x00], 'low'],
  [[0x37, 0x45, 0x39, 0x00], null],
  [[0x37, 0x45, 0x30], null],
])('parseEscPosBattery(%j) is %s', (reply, expected) => {
  expect(parseEscPosBattery(Uint8Array.from(reply))).toBe(expected);
});

test.each([
  [0x00, {}],
  [0x01, { isBusy: true }],
  [0x02, { paper: 'out' }],
  [0x04, { isCoverOpen: true }],
  [0x08, { isBatteryLow: true }],
])('parseCpclStatus reads byte %d', (byte, expectedFlags) => {
  const readyStatus = { isBusy: false, paper: 'ok', isCoverOpen: false, isBatteryLow: false };
  expect(parseCpclStatus(Uint8Array.of(byte))).toEqual({ ...readyStatus, ...expectedFlags });
});

test('parseCpclStatus does not read a late battery reply as a status', () => {
  expect(parseCpclStatus(encodeLatin1('"43"'))).toBeNull();
});

test.each([
  ['"43"', { percent: 43 }],
  ['"43% Full"', { percent: 43 }],
  ['"0"', { percent: 0 }],
  ['"?"', { percent: null }],
  ['"255"', { percent: null }],
  ['"4', null],
])('parseCpclBattery(%j) is %j', (reply, expected) => {
  expect(parseCpclBattery(encodeLatin1(reply))).toEqual(expected);
});
