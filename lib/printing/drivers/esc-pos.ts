import { decodeLatin1, encodeLatin1 } from '../bytes';
import { formatPrintableLines } from '../layout/wrap-text';
import type { BatteryLevel, PaperStatus } from '../printer';
import type { PrinterConnection } from '../printer-connection';
import type { PrinterDriver } from './printer-driver';

const INITIALIZE = '\x1b@';
const SELECT_FONT_A = '\x1bM\x00';
const FEED_TO_TEAR_BAR = '\x1bd\x04';

const PAPER_QUERY = Uint8Array.of(0x10, 0x04, 0x04);
const OFFLINE_QUERY = Uint8Array.of(0x10, 0x04, 0x02);
const REAL_TIME_BATTERY_QUERY = Uint8Array.of(0x10, 0x1d, 0x49, 0x62);
/** Answered only after everything sent before it has been processed. */
const QUEUED_BATTERY_QUERY = Uint8Array.of(0x1d, 0x49, 0x62);

const FIXED_BITS_MASK = 0x93;
const FIXED_BITS = 0x12;
const PAPER_OUT_MASK = 0x60;
const COVER_OPEN_MASK = 0x04;
const STOPPED_AT_PAPER_END_MASK = 0x20;

const BATTERY_REPLY_PATTERN = /7E([0-4])\0/;
const BATTERY_LEVELS_BY_CODE: BatteryLevel[] = ['full', 'high', 'medium', 'low', 'low'];

export function encodeEscPosDocument(lines: string[]): Uint8Array {
  const body = formatPrintableLines(lines).map((line) => `${line}\n`);
  return encodeLatin1([INITIALIZE, SELECT_FONT_A, ...body, FEED_TO_TEAR_BAR].join(''));
}

export function parseEscPosStatusByte(reply: Uint8Array): number | null {
  // A late battery reply is removed first: its level code 0x32 is also a valid status byte.
  const bytes = encodeLatin1(decodeLatin1(reply).replace(/7?E[0-4]|[0-4]\0/g, ''));
  return bytes.find((byte) => (byte & FIXED_BITS_MASK) === FIXED_BITS) ?? null;
}

export function parseEscPosBattery(reply: Uint8Array): BatteryLevel | null {
  const match = BATTERY_REPLY_PATTERN.exec(decodeLatin1(reply));
  return match && (BATTERY_LEVELS_BY_CODE[Number(match[1])] ?? null);
}

async function getPaperStatus(connection: PrinterConnection): Promise<PaperStatus> {
  const paperByte = await connection.sendQuery(PAPER_QUERY, parseEscPosStatusByte);
  if (paperByte === null) return { paper: 'unknown', isCoverOpen: false };
  const offlineByte = (await connection.sendQuery(OFFLINE_QUERY, parseEscPosStatusByte)) ?? 0;
  const isPaperOut = paperByte & PAPER_OUT_MASK || offlineByte & STOPPED_AT_PAPER_END_MASK;
  return { paper: isPaperOut ? 'out' : 'ok', isCoverOpen: Boolean(offlineByte & COVER_OPEN_MASK) };
}

/** The Bixolon SPP-R310. It reports a battery level and no percentage. */
export const escPosDriver: PrinterDriver = {
  encodeDocument: encodeEscPosDocument,

  async getStatus(connection) {
    const paperStatus = await getPaperStatus(connection);
    const batteryLevel = await connection.sendQuery(REAL_TIME_BATTERY_QUERY, parseEscPosBattery);
    return { ...paperStatus, batteryLevel, batteryPercent: null };
  },

  async waitUntilPrinted(connection, timeoutMs) {
    const reply = await connection.sendQuery(QUEUED_BATTERY_QUERY, parseEscPosBattery, timeoutMs);
    return { ...(await getPaperStatus(connection)), isFinished: reply !== null };
  },
};
