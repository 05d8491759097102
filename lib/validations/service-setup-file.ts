import JSON5 from 'json5';
import { z } from 'zod';

import type { CatalogueItem } from '@/lib/domain/catalogue/catalogue';
import type { ServiceSetup } from '@/lib/domain/settings/service-setup';
import type { Settings } from '@/lib/domain/settings/settings';
import { joinParts } from '@/lib/domain/text/text-format';
import type { PickedFile } from '@/lib/services/file-picking';

import { serviceSetupSchema } from './service-setup-schema';

const FORMAT = 'scenestamp-service-setup';
const VERSION = 1;
const MAX_BYTE_COUNT = 1024 * 1024;
const MAX_QUOTED_LENGTH = 70;
const OTHER_FILE_MESSAGE = 'This is not a SceneStamp service setup file.';

const envelopeSchema = z.looseObject({
  format: z.literal(FORMAT),
  version: z.unknown().optional(),
});
const syntaxErrorSchema = z.object({ message: z.string(), lineNumber: z.int() });

/** `message` is for the user, and names the cause. */
export type SetupFileResult = { setup: ServiceSetup } | { setup: null; message: string };

function omitCategory({ category: _category, ...fields }: CatalogueItem): object {
  return fields;
}

export function serializeSetupFile(settings: Settings, name: string, date: string): string {
  const { alertMinutes, requiredTimings, inductionDrugCodes, headings, drugs, interventions } =
    settings;
  const content = {
    format: FORMAT,
    version: VERSION,
    name,
    date,
    alertMinutes,
    requiredTimings,
    inductionDrugCodes,
    headings,
    drugs: drugs.map(omitCategory),
    interventions: interventions.map(omitCategory),
  };
  return `${JSON.stringify(content, null, 2)}\n`;
}

function rejectFile(message: string): SetupFileResult {
  return { setup: null, message };
}

function getValue(data: unknown, path: PropertyKey[]): unknown {
  return path.reduce<unknown>((value, key) => Reflect.get(Object(value), key), data);
}

function quoteValue(value: unknown): string {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

/** Returns, for example, `In drugs, item 2 (“Ketamine”), unit is “mcg”. Use one of: …`. */
function describeIssue(issue: z.core.$ZodIssue, data: unknown): string {
  const [key = '', index, field] = issue.path;
  const item = getValue(data, issue.path.slice(0, 2));
  const itemName = getValue(item, ['label']) ?? getValue(item, ['title']);
  const itemText =
    typeof index === 'number' &&
    joinParts(
      [
        `In ${String(key)}, item ${index + 1}`,
        itemName !== undefined && `(${quoteValue(itemName)})`,
      ],
      ' ',
    );
  if (issue.code === 'unrecognized_keys')
    return `${itemText || 'The file'} has a field that the app does not know: ${quoteValue(issue.keys.join(', '))}.`;
  const subject = itemText ? joinParts([itemText, field?.toString()], ', ') : String(key);
  const value = getValue(data, issue.path);
  return value === undefined
    ? `${subject} is missing.`
    : `${subject} is ${quoteValue(value)}. ${issue.message}`;
}

function describeSyntaxError(error: unknown): string {
  const { message, lineNumber } = syntaxErrorSchema.parse(error);
  return message.includes('end of input')
    ? 'The file is incomplete. Ask for it to be sent again.'
    : `The file is not valid JSON at line ${lineNumber}. Look for a missing comma or quotation mark there.`;
}

function parseSetupText(text: string): SetupFileResult {
  let data: unknown;
  try {
    // JSON5 gives the line of an error, and accepts the trailing commas of a hand-edited file.
    data = JSON5.parse(text);
  } catch (error) {
    return rejectFile(text.includes(FORMAT) ? describeSyntaxError(error) : OTHER_FILE_MESSAGE);
  }
  const envelope = envelopeSchema.safeParse(data).data;
  if (!envelope) return rejectFile(OTHER_FILE_MESSAGE);
  const { format: _format, version, ...content } = envelope;
  if (Number(version) > VERSION)
    return rejectFile(
      'This file is from a newer version of SceneStamp. Update the app to import it.',
    );
  if (Number(version) !== VERSION) return rejectFile(`The file’s version must be ${VERSION}.`);
  const result = serviceSetupSchema.safeParse(content, {
    error: () => 'That is the wrong kind of value.',
  });
  if (result.success) return { setup: result.data };
  const [firstMessage = OTHER_FILE_MESSAGE] = result.error.issues
    .slice(0, 1)
    .map((issue) => describeIssue(issue, content));
  return rejectFile(firstMessage);
}

/** Rejects only if `file` cannot be read. A file past the size limit is not read. */
export async function readSetupFile(file: PickedFile): Promise<SetupFileResult> {
  if (file.byteCount > MAX_BYTE_COUNT)
    return rejectFile('This file is over 1 MB, which is the limit for a service setup file.');
  if (file.byteCount === 0) return rejectFile('This file is empty.');
  const text = new TextDecoder().decode(await file.readBytes(0, file.byteCount));
  // The decoder drops a byte order mark, and gives U+FFFD for bytes that are not UTF-8.
  return text.includes('\ufffd')
    ? rejectFile(
        'This file is not UTF-8 text. If it is a service setup file, save it again as UTF-8.',
      )
    : parseSetupText(text);
}
