import type { Tone } from '@/lib/design/tokens';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatRelativeDay, formatTimestamp } from '@/lib/domain/time/time-format';
import { getDayIndex, getSecondsBetween, type Timestamp } from '@/lib/domain/time/timestamp';
import {
  type BatteryLevel,
  getPaperFault,
  isBatteryLow,
  type PrinterCheck,
  type PrinterStatus,
} from '@/lib/printing/printer';
import type { PrinterProblem } from '@/lib/printing/printer-service';

/** A good check older than the longest usual shift is no longer shown in green. */
const CHECK_LIFETIME_SECONDS = 12 * 60 * 60;

export const PROBLEM_TEXTS: Record<PrinterProblem, { title: string; message: string }> = {
  notFound: {
    title: 'Printer not found',
    message: 'Check that it is on, nearby and not in use by another phone.',
  },
  paperOut: { title: 'Paper out', message: 'Load a new roll, then try again.' },
  coverOpen: { title: 'Printer cover open', message: 'Close the cover, then try again.' },
  bluetoothOff: { title: 'Bluetooth is off', message: 'Turn Bluetooth on, then try again.' },
  bluetoothDenied: {
    title: 'Bluetooth not allowed',
    message: 'Allow SceneStamp to use Bluetooth or nearby devices in settings, then try again.',
  },
};

export const NOT_SAVED_TEXT = {
  title: 'Printer not saved',
  message: 'It works until the app closes. Free some storage, and the app will try again.',
};

const PAPER_LABELS: Record<PrinterStatus['paper'], string> = {
  ok: 'OK',
  out: 'Out',
  unknown: 'Unknown',
};

const BATTERY_LABELS: Record<BatteryLevel, string> = {
  full: 'Full',
  high: 'High',
  medium: 'Medium',
  low: 'Low',
};

export function formatPaper({ paper, isCoverOpen }: PrinterStatus): string {
  return isCoverOpen ? 'Cover open' : PAPER_LABELS[paper];
}

export function formatBattery(status: PrinterStatus): string {
  const { batteryPercent, batteryLevel } = status;
  if (batteryPercent !== null) return `${batteryPercent}%${isBatteryLow(status) ? ' (low)' : ''}`;
  return batteryLevel ? BATTERY_LABELS[batteryLevel] : 'Unknown';
}

export function getPaperTone(status: PrinterStatus): Tone {
  if (getPaperFault(status)) return 'danger';
  return status.paper === 'ok' ? 'success' : 'warning';
}

export function getBatteryTone(status: PrinterStatus): Tone {
  if (isBatteryLow(status)) return 'warning';
  return status.batteryPercent === null && status.batteryLevel === null ? 'neutral' : 'success';
}

export function getCheckTone({ checkedAt, status }: PrinterCheck, now: Timestamp): Tone {
  if (!status) return 'danger';
  if (getPaperTone(status) !== 'success') return getPaperTone(status);
  if (isBatteryLow(status)) return 'warning';
  return getSecondsBetween(checkedAt, now) < CHECK_LIFETIME_SECONDS ? 'success' : 'neutral';
}

function formatCheckTime(checkedAt: Timestamp, now: Timestamp): string {
  const day = getDayIndex(checkedAt) !== getDayIndex(now) && formatRelativeDay(checkedAt, now);
  const dayInSentence = day === 'Yesterday' ? 'yesterday' : day;
  return joinParts(['Checked', dayInSentence, formatTimestamp(checkedAt, 'HH:mm')], ' ');
}

/** Returns `Checked 07:02 · connected` or `Checked 07:02 · connection failed`. */
export function formatCheckConnection({ checkedAt, status }: PrinterCheck, now: Timestamp): string {
  return joinParts([formatCheckTime(checkedAt, now), status ? 'connected' : 'connection failed']);
}

/** Returns, for example, `paper OK · 86%` or `paper out · battery low`. */
function formatStatusSummary(status: PrinterStatus): string {
  const paper = status.paper === 'ok' ? 'paper OK' : `paper ${status.paper}`;
  const battery = formatBattery(status);
  const isBarePercent = status.batteryPercent !== null && !isBatteryLow(status);
  return joinParts([
    status.isCoverOpen ? 'cover open' : paper,
    isBarePercent ? battery : `battery ${battery.toLowerCase()}`,
  ]);
}

export function formatCheckSummary(check: PrinterCheck, now: Timestamp): string {
  if (!check.status) return formatCheckConnection(check, now);
  return joinParts([formatCheckTime(check.checkedAt, now), formatStatusSummary(check.status)]);
}

export function formatPrintProgress(fraction: number | null): string {
  if (fraction === null) return 'Connecting…';
  return fraction < 1 ? `Printing ${Math.floor(fraction * 100)}%` : 'Finishing…';
}
