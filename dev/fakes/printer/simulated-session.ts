import { decodeLatin1, encodeLatin1 } from '@/lib/printing/bytes';
import type { Printer } from '@/lib/printing/printer';

import { parseCpcl, parseEscPos, type PrinterHardware } from './command-parsers';
import type { SimulatorStore } from './simulator-state';

const LINE_DURATION_MS = 15;
const LINE_COUNT_BEFORE_FAULT = 10;

export interface SimulatedSession {
  receiveBytes(bytes: Uint8Array): void;
  takeReplyBytes(): Uint8Array;
  /** Discards unprinted lines, as an early disconnect does on a real printer. */
  closeSession(): void;
}

/** One connection to a printer, which prints more slowly than it receives. */
export function createSimulatedSession(
  { model, deviceName }: Printer,
  simulator: SimulatorStore,
): SimulatedSession {
  const earlierReceipts = simulator.getState().receipts;
  const printedLines: string[] = [];
  const queuedTasks: (() => void)[] = [];
  let unreadReplies = '';

  function sendReply(reply: string): void {
    if (simulator.getState().fault !== 'noReply') unreadReplies += reply;
  }

  function printLine(line: string): void {
    printedLines.push(line);
    simulator.setState({
      receipts: [...earlierReceipts, { deviceName, lines: [...printedLines] }],
    });
    if (printedLines.length !== LINE_COUNT_BEFORE_FAULT) return;
    const { fault } = simulator.getState();
    if (fault === 'paperOutWhilePrinting') simulator.setState({ fault: 'paperOut' });
    if (fault === 'disconnectWhilePrinting') simulator.setState({ fault: 'poweredOff' });
  }

  const intervalId = setInterval(() => {
    const { fault } = simulator.getState();
    const isOffline = fault === 'paperOut' || fault === 'coverOpen' || fault === 'poweredOff';
    if (!isOffline) queuedTasks.shift()?.();
  }, LINE_DURATION_MS);

  const hardware: PrinterHardware = {
    getSensors() {
      const { fault, isBatteryLow } = simulator.getState();
      return { isPaperOut: fault === 'paperOut', isCoverOpen: fault === 'coverOpen', isBatteryLow };
    },
    isBusy: () => queuedTasks.length > 0,
    queueLine: (line) => queuedTasks.push(() => printLine(line)),
    queueReply: (reply) => queuedTasks.push(() => sendReply(reply)),
    sendReply,
  };
  const parser = model === 'SPP-R310' ? parseEscPos(hardware) : parseCpcl(hardware);
  parser.next();

  return {
    receiveBytes(bytes) {
      for (const character of decodeLatin1(bytes)) parser.next(character);
    },
    takeReplyBytes() {
      const byteCount = simulator.getState().splitsReplies ? 1 : unreadReplies.length;
      const reply = unreadReplies.slice(0, byteCount);
      unreadReplies = unreadReplies.slice(byteCount);
      return encodeLatin1(reply);
    },
    closeSession: () => clearInterval(intervalId),
  };
}
