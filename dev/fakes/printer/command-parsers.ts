/** The parts of a printer that its commands drive. */
export interface PrinterHardware {
  getSensors(): { isPaperOut: boolean; isCoverOpen: boolean; isBatteryLow: boolean };
  isBusy(): boolean;
  queueLine(line: string): void;
  /** Replies once every queued line has printed. */
  queueReply(reply: string): void;
  sendReply(reply: string): void;
}

/** Receives one Latin-1 character per `next` call, and throws on a command that it does not know. */
export type CommandParser = Generator<void, never, string>;

const CPCL_COLUMN_WIDTH_DOTS = 12;
const CPCL_LINE_HEIGHT_DOTS = 30;
const PAPER_COLUMN_COUNT = 48;

function formatStatusByte(bits: (number | false)[]): string {
  return String.fromCharCode(bits.reduce<number>((byte, bit) => byte | (bit || 0), 0));
}

function createCommandError(language: string, command: string): Error {
  return new Error(`Unexpected ${language} command ${JSON.stringify(command)}`);
}

function printLine(hardware: PrinterHardware, line: string): void {
  if (!/^[ -~]*$/.test(line) || line.length > PAPER_COLUMN_COUNT)
    throw new Error(`Line ${JSON.stringify(line)} is not up to 48 printable ASCII characters`);
  hardware.queueLine(line);
}

/** Returns false if `input` is not yet a whole command or line. */
function runEscPosCommand(input: string, hardware: PrinterHardware): boolean {
  const { isPaperOut, isCoverOpen, isBatteryLow } = hardware.getSensors();
  const batteryReply = `7E${isBatteryLow ? '3' : '1'}\0`;
  if (input === '\x1b@' || input === '\x1bM\x00') return true;
  if (input === '\x10\x04\x04') hardware.sendReply(formatStatusByte([0x12, isPaperOut && 0x60]));
  else if (input === '\x10\x04\x02')
    hardware.sendReply(formatStatusByte([0x12, isCoverOpen && 0x04, isPaperOut && 0x20]));
  else if (input === '\x10\x1dIb') hardware.sendReply(batteryReply);
  else if (input === '\x1dIb') hardware.queueReply(batteryReply);
  else if (input.length === 3 && input.startsWith('\x1bd'))
    for (let count = input.charCodeAt(2); count > 0; count -= 1) hardware.queueLine('');
  else if (input.endsWith('\n')) printLine(hardware, input.slice(0, -1));
  else return false;
  return true;
}

export function* parseEscPos(hardware: PrinterHardware): CommandParser {
  let input = '';
  for (;;) {
    input += yield;
    if (runEscPosCommand(input, hardware)) input = '';
    else if (input.length >= 4 && input.charCodeAt(0) < 0x20)
      throw createCommandError('ESC/POS', input);
  }
}

function* readCpclLine(start = ''): Generator<void, string, string> {
  let line = start;
  while (!line.endsWith('\r\n')) line += yield;
  return line.slice(0, -2);
}

function* readCpclLabel(heightDots: number): Generator<void, string[], string> {
  const lines = Array.from({ length: heightDots / CPCL_LINE_HEIGHT_DOTS }, () => '');
  for (;;) {
    const command = yield* readCpclLine();
    if (command === 'PRINT') return lines;
    if (command === 'JOURNAL') continue;
    const [, x, y, text] = /^TEXT 7 0 (\d+) (\d+) +(.+)$/.exec(command) ?? [];
    const row = Number(y) / CPCL_LINE_HEIGHT_DOTS;
    const line = lines[row];
    if (line === undefined) throw createCommandError('CPCL', command);
    lines[row] = line.padEnd(Number(x) / CPCL_COLUMN_WIDTH_DOTS) + text;
  }
}

function formatCpclStatus(hardware: PrinterHardware): string {
  const { isPaperOut, isCoverOpen, isBatteryLow } = hardware.getSensors();
  const isBusy = hardware.isBusy();
  return formatStatusByte([isBusy && 1, isPaperOut && 2, isCoverOpen && 4, isBatteryLow && 8]);
}

export function* parseCpcl(hardware: PrinterHardware): CommandParser {
  for (;;) {
    const start = `${yield}${yield}`;
    if (start === '\x1bh') {
      hardware.sendReply(formatCpclStatus(hardware));
      continue;
    }
    const command = yield* readCpclLine(start);
    const heightDots = /^! 0 200 200 (\d+) 1$/.exec(command)?.[1];
    if (heightDots) {
      const lines = yield* readCpclLabel(Number(heightDots));
      lines.forEach((line) => printLine(hardware, line));
    } else if (command === '! U1 getvar "power.percent_raw"') {
      hardware.sendReply(hardware.getSensors().isBatteryLow ? '"12"' : '"86"');
    } else throw createCommandError('CPCL', command);
  }
}
