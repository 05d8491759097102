import type { SimulatorState } from '@/dev/fakes/printer/simulator-state';
import { createSimulatedPrinterService, SIMULATED_PRINTERS } from '@/dev/fakes/simulated-printer';
import type { BluetoothAdapter } from '@/lib/printing/bluetooth/bluetooth';
import { decodeLatin1, encodeLatin1 } from '@/lib/printing/bytes';
import { createPrinterService } from '@/lib/printing/create-printer-service';
import { PRINTER_MODELS, UNKNOWN_STATUS } from '@/lib/printing/printer';

import { runToCompletion } from '../../support/run-timers';

const LINES = Array.from({ length: 70 }, (_, index) => `Line ${index + 1} of the report`);
const TEAR_BAR_LINES = ['', '', '', ''];
const PRINTED = { isOk: true, value: { isConfirmed: true, isBatteryLow: false } };
const NOT_FOUND = { isOk: false, problem: 'notFound', isPartial: false };

beforeEach(() => jest.useFakeTimers());

describe.each(PRINTER_MODELS)('%s', (model) => {
  const printer = SIMULATED_PRINTERS[model];
  const readyStatus = {
    paper: 'ok',
    isCoverOpen: false,
    ...(model === 'SPP-R310'
      ? { batteryLevel: 'high', batteryPercent: null }
      : { batteryLevel: null, batteryPercent: 86 }),
  };

  function setUpPrinter(state: Partial<SimulatorState> = {}) {
    const service = createSimulatedPrinterService();
    service.simulator.setState(state);
    return {
      service,
      getStatus: () => runToCompletion(service.getStatus(printer)),
      printLines: (onProgress = jest.fn()) =>
        runToCompletion(service.printText(printer, LINES, onProgress)),
      getReceipts: () => service.simulator.getState().receipts.map(({ lines }) => lines),
    };
  }

  test('reports paper and battery', async () => {
    expect(await setUpPrinter().getStatus()).toEqual({ isOk: true, value: readyStatus });
  });

  test('reads a reply that is split across reads', async () => {
    const { getStatus } = setUpPrinter({ splitsReplies: true });
    expect(await getStatus()).toEqual({ isOk: true, value: readyStatus });
  });

  test('reports no reply as unknown, not as paper OK', async () => {
    const { getStatus } = setUpPrinter({ fault: 'noReply' });
    expect(await getStatus()).toEqual({ isOk: true, value: UNKNOWN_STATUS });
  });

  test('is not found when powered off', async () => {
    expect(await setUpPrinter({ fault: 'poweredOff' }).getStatus()).toEqual(NOT_FOUND);
  });

  test.each([false, true])('prints every line (splitsReplies: %s)', async (splitsReplies) => {
    const { printLines, getReceipts } = setUpPrinter({ splitsReplies });
    expect(await printLines()).toEqual(PRINTED);
    expect(getReceipts()).toEqual([[...LINES, ...TEAR_BAR_LINES]]);
  });

  test('reports progress that rises from 0 to 1', async () => {
    const onProgress = jest.fn();
    await setUpPrinter().printLines(onProgress);
    const fractions = onProgress.mock.calls.flat();
    expect(fractions).toEqual([...fractions].sort());
    expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
  });

  test.each(['paperOut', 'coverOpen'] as const)('sends nothing while %s', async (fault) => {
    const { printLines, getReceipts } = setUpPrinter({ fault });
    expect(await printLines()).toEqual({ isOk: false, problem: fault, isPartial: false });
    expect(getReceipts()).toEqual([]);
  });

  test.each([
    ['paperOutWhilePrinting', 'paperOut'],
    ['disconnectWhilePrinting', 'notFound'],
  ] as const)('reports %s as a partial printout, and does not reprint', async (fault, problem) => {
    const { printLines, getReceipts } = setUpPrinter({ fault });
    expect(await printLines()).toEqual({ isOk: false, problem, isPartial: true });
    expect(getReceipts()).toEqual([LINES.slice(0, 10)]);
  });

  test('prints on a low battery, and reports it', async () => {
    const result = await setUpPrinter({ isBatteryLow: true }).printLines();
    expect(result).toEqual({ isOk: true, value: { isConfirmed: true, isBatteryLow: true } });
  });

  test('prints without status replies, but does not confirm', async () => {
    const { printLines, getReceipts } = setUpPrinter({ fault: 'noReply' });
    expect(await printLines()).toMatchObject({ isOk: true, value: { isConfirmed: false } });
    expect(getReceipts()).toEqual([[...LINES, ...TEAR_BAR_LINES]]);
  });

  test('runs two simultaneous prints one after the other', async () => {
    const { service, getReceipts } = setUpPrinter();
    const prints = [LINES, ['Second']].map((lines) => service.printText(printer, lines, jest.fn()));
    expect(await runToCompletion(Promise.all(prints))).toEqual([PRINTED, PRINTED]);
    expect(getReceipts()).toEqual([
      [...LINES, ...TEAR_BAR_LINES],
      ['Second', ...TEAR_BAR_LINES],
    ]);
  });

  test('prints again after a disconnect', async () => {
    const { service, printLines } = setUpPrinter({ fault: 'disconnectWhilePrinting' });
    await printLines();
    service.simulator.setState({ fault: null });
    expect(await printLines()).toEqual(PRINTED);
  });

  test.each(['bluetoothOff', 'bluetoothDenied'] as const)('reports %s', async (problem) => {
    const result = await setUpPrinter({ bluetoothProblem: problem }).printLines();
    expect(result).toEqual({ isOk: false, problem, isPartial: false });
  });
});

describe('with a scripted adapter', () => {
  const zebra = SIMULATED_PRINTERS.ZQ220Plus;
  const createPendingPromise = () => new Promise<never>(() => undefined);

  function setUpService(overrides: Partial<BluetoothAdapter>) {
    const adapter = {
      transport: 'spp' as const,
      scanDevices: jest.fn(createPendingPromise),
      stopScan: jest.fn(async () => undefined),
      connectDevice: async () => undefined,
      writeBytes: async () => undefined,
      readBytes: async () => new Uint8Array(),
      disconnectDevice: jest.fn(async () => undefined),
      ...overrides,
    };
    const service = createPrinterService({
      adapters: [adapter],
      requestAccess: async () => null,
      openSettings: async () => undefined,
    });
    return { adapter, service };
  }

  /** Replies to each request with the next of `replies`. */
  function setUpReplies(replies: string[]) {
    let unreadReply = '';
    const requests: string[] = [];
    const { service } = setUpService({
      async writeBytes(_address, bytes) {
        requests.push(decodeLatin1(bytes));
        unreadReply = replies.shift() ?? '';
      },
      async readBytes() {
        const reply = encodeLatin1(unreadReply);
        unreadReply = '';
        return reply;
      },
    });
    return { service, requests };
  }

  test.each(['connectDevice', 'writeBytes', 'readBytes'])(
    'times out and disconnects if %s never settles',
    async (method) => {
      const { adapter, service } = setUpService({ [method]: createPendingPromise });
      expect(await runToCompletion(service.printText(zebra, LINES, jest.fn()))).toEqual(NOT_FOUND);
      expect(adapter.disconnectDevice).toHaveBeenCalledWith(zebra.address);
    },
  );

  test('keeps its result if disconnectDevice never settles', async () => {
    const { service } = setUpService({ disconnectDevice: createPendingPromise });
    expect(await runToCompletion(service.getStatus(zebra))).toMatchObject({ isOk: true });
  });

  test('stops a scan that never ends', async () => {
    const { adapter, service } = setUpService({});
    await runToCompletion(service.scanPrinters(jest.fn(), new AbortController().signal));
    expect(adapter.stopScan).toHaveBeenCalledTimes(1);
  });

  test('stops a scan as soon as it is aborted', async () => {
    const { adapter, service } = setUpService({});
    const controller = new AbortController();
    const scan = service.scanPrinters(jest.fn(), controller.signal);
    await jest.advanceTimersByTimeAsync(100);
    controller.abort();
    await scan;
    expect(adapter.stopScan).toHaveBeenCalledTimes(1);
  });

  test('does not find a printer saved with a transport that this platform lacks', async () => {
    const { service } = setUpService({});
    const result = await runToCompletion(service.getStatus({ ...zebra, transport: 'ble' }));
    expect(result).toEqual(NOT_FOUND);
  });

  test("falls back to the Zebra's second battery variable", async () => {
    const { service, requests } = setUpReplies(['\x00', '"?"', '"43% Full"']);
    const result = await runToCompletion(service.getStatus(zebra));
    expect(result).toMatchObject({ value: { batteryPercent: 43 } });
    expect(requests.at(-1)).toBe('! U1 getvar "power.percent_full"\r\n');
  });

  test("falls back to the Zebra's low-battery bit", async () => {
    const { service } = setUpReplies(['\x08', '"?"', '"?"']);
    const result = await runToCompletion(service.getStatus(zebra));
    expect(result).toMatchObject({ value: { batteryPercent: null, batteryLevel: 'low' } });
  });
});
