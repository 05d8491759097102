import { parseCpcl, parseEscPos } from '@/dev/fakes/printer/command-parsers';
import { decodeLatin1 } from '@/lib/printing/bytes';

function rejectReply() {
  throw new Error('The document contains a status query');
}

/** Returns the lines that `bytes` prints. Throws on any command that a document should not contain. */
export function parseDocument(language: 'escPos' | 'cpcl', bytes: Uint8Array) {
  const lines: string[] = [];
  const parser = (language === 'escPos' ? parseEscPos : parseCpcl)({
    getSensors: () => ({ isPaperOut: false, isCoverOpen: false, isBatteryLow: false }),
    isBusy: () => false,
    queueLine: (line) => lines.push(line),
    queueReply: rejectReply,
    sendReply: rejectReply,
  });
  parser.next();
  for (const character of decodeLatin1(bytes)) parser.next(character);
  return lines;
}
