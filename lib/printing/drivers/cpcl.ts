import { decodeLatin1, encodeLatin1, splitIntoChunks } from '../bytes';
import { formatPrintableLines } from '../layout/wrap-text';
import { type PaperStatus, UNKNOWN_STATUS } from '../printer';
import type { PrinterConnection } from '../printer-connection';
import { pollForValue, waitForDelay } from '../timers';
import type { FinalStatus, PrinterDriver } from './printer-driver';

const COLUMN_WIDTH_DOTS = 12;
const LINE_HEIGHT_DOTS = 30;
const LINES_PER_LABEL = 30;
const TEAR_BAR_LINES = ['', '', '', ''];

/**
 * A run of text for one TEXT command. It starts at a non-space, so indents become x positions, and
 * ends after `!` or `{`, so typed text never contains the start of a command such as `! U1`.
 */
const SEGMENT_PATTERN = /[^ !{][^!{]*[!{]?|[!{]/g;

const STATUS_QUERY = Uint8Array.of(0x1b, 0x68);
const BATTERY_VARIABLES = ['power.percent_raw', 'power.percent_full'];
const BUSY_POLL_INTERVAL_MS = 250;

const BUSY_MASK = 0x01;
const PAPER_OUT_MASK = 0x02;
const LATCH_OPEN_MASK = 0x04;
const LOW_BATTERY_MASK = 0x08;
const FIRST_PRINTABLE_BYTE = 0x20;

interface CpclStatus extends PaperStatus {
  isBusy: boolean;
  isBatteryLow: boolean;
}

function buildLabel(lines: string[]): string[] {
  const textCommands = lines.flatMap((line, row) =>
    Array.from(
      line.matchAll(SEGMENT_PATTERN),
      (match) =>
        `TEXT 7 0 ${match.index * COLUMN_WIDTH_DOTS} ${row * LINE_HEIGHT_DOTS} ${match[0]}`,
    ),
  );
  return [`! 0 200 200 ${lines.length * LINE_HEIGHT_DOTS} 1`, 'JOURNAL', ...textCommands, 'PRINT'];
}

export function encodeCpclDocument(lines: string[]): Uint8Array {
  const allLines = [...formatPrintableLines(lines), ...TEAR_BAR_LINES];
  const commands = splitIntoChunks(allLines, LINES_PER_LABEL).flatMap(buildLabel);
  return encodeLatin1(commands.map((command) => `${command}\r\n`).join(''));
}

export function parseCpclStatus(reply: Uint8Array): CpclStatus | null {
  // Printable bytes belong to a late `getvar` reply.
  const byte = reply.find((candidate) => candidate < FIRST_PRINTABLE_BYTE);
  if (byte === undefined) return null;
  return {
    isBusy: Boolean(byte & BUSY_MASK),
    paper: byte & PAPER_OUT_MASK ? 'out' : 'ok',
    isCoverOpen: Boolean(byte & LATCH_OPEN_MASK),
    isBatteryLow: Boolean(byte & LOW_BATTERY_MASK),
  };
}

/** Returns null while `reply` is incomplete, and a null `percent` for a reply such as `"?"`. */
export function parseCpclBattery(reply: Uint8Array): { percent: number | null } | null {
  const value = /"([^"]*)"/.exec(decodeLatin1(reply))?.[1];
  if (value === undefined) return null;
  const percent = Number.parseInt(value, 10);
  return { percent: percent >= 0 && percent <= 100 ? percent : null };
}

async function getBatteryPercent(connection: PrinterConnection): Promise<number | null> {
  for (const variable of BATTERY_VARIABLES) {
    const request = encodeLatin1(`! U1 getvar "${variable}"\r\n`);
    const reply = await connection.sendQuery(request, parseCpclBattery);
    if (reply && reply.percent !== null) return reply.percent;
  }
  return null;
}

/** Resolves to null while the printer is still working, or does not reply. */
async function getFinalStatus(connection: PrinterConnection): Promise<FinalStatus | null> {
  const status = await connection.sendQuery(STATUS_QUERY, parseCpclStatus);
  if (!status) return null;
  const { paper, isCoverOpen, isBusy } = status;
  const hasStopped = !isBusy || paper === 'out' || isCoverOpen;
  return hasStopped ? { paper, isCoverOpen, isFinished: !isBusy } : null;
}

/** The Zebra ZQ220 Plus. */
export const cpclDriver: PrinterDriver = {
  encodeDocument: encodeCpclDocument,

  async getStatus(connection) {
    const status = await connection.sendQuery(STATUS_QUERY, parseCpclStatus);
    // A printer set to another language would print the battery queries as text.
    if (!status) return UNKNOWN_STATUS;
    return {
      paper: status.paper,
      isCoverOpen: status.isCoverOpen,
      batteryPercent: await getBatteryPercent(connection),
      batteryLevel: status.isBatteryLow ? 'low' : null,
    };
  },

  async waitUntilPrinted(connection, timeoutMs) {
    // Gives the printer time to start on the last label, so that "not busy" means "finished".
    await waitForDelay(BUSY_POLL_INTERVAL_MS);
    const status = await pollForValue(
      () => getFinalStatus(connection),
      timeoutMs,
      BUSY_POLL_INTERVAL_MS,
    );
    return status ?? { paper: 'unknown', isCoverOpen: false, isFinished: false };
  },
};
