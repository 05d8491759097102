import { readFileSync } from 'node:fs';

import type { Drug } from '@/lib/domain/catalogue/catalogue';
import { applyServiceSetup } from '@/lib/domain/settings/service-setup';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/domain/settings/settings';
import { describeSettingsChanges } from '@/lib/domain/settings/settings-changes';
import { readSetupFile, serializeSetupFile } from '@/lib/validations/service-setup-file';

import { createFakeFilePicking } from '../../fakes/fake-file-picking';

const FIXTURE = readFileSync('test/fixtures/service-setup-1.json', 'utf8');
const OWN_HEPARIN: Drug = { ...DEFAULT_SETTINGS.drugs[0], code: 'id-1', label: 'heparin' };

async function readContent(content: string | Buffer, filePicking = createFakeFilePicking()) {
  filePicking.nextFile = Buffer.from(content);
  return readSetupFile((await filePicking.pickFile())!);
}

async function importText(settings: Settings, text = FIXTURE) {
  const result = await readContent(text);
  if (!result.setup) throw new Error(result.message);
  return applyServiceSetup(settings, result.setup);
}

describe('reading', () => {
  test('the version 1 fixture opens whole', async () => {
    const { format: _format, version: _version, ...expected } = JSON.parse(FIXTURE);
    expect((await readContent(FIXTURE)).setup).toMatchObject(expected);
  });

  test.each([
    ['a byte order mark and CRLF', `\ufeff${FIXTURE.replaceAll('\n', '\r\n')}`],
    [
      'a trailing comma',
      FIXTURE.replace('"rocuronium"]', '"rocuronium",]').replace(/\]\n\}/, '],\n}'),
    ],
    [
      'choices in another case',
      FIXTURE.replace('"units"', '"Units "').replace('"onScene"', '"on scene"'),
    ],
    ['a number in quotation marks', FIXTURE.replace('": 15', '": "15"')],
    ['a control character after a name', FIXTURE.replace('Heparin', 'Heparin\\u0000')],
    ['switches and colours left out', FIXTURE.replace(/"\w+": (false|null),?/g, '')],
  ])('a file with %s reads like the original', async (_title, text) => {
    expect(await readContent(text)).toEqual(await readContent(FIXTURE));
  });

  test.each([
    [
      '"units"',
      '"mcg"',
      'In drugs, item 4 (“Heparin”), unit is “mcg”. Use one of: micrograms, mg,',
    ],
    ['"unit": "units",', '', 'In drugs, item 4 (“Heparin”), unit is missing.'],
    [
      '"isRequired": true',
      '"isRequird": true',
      'In headings, item 1 (“Age, sex and weight”) has a field that the app does not know: “isRequird”.',
    ],
    ['"isRequired": true', '"isRequired": "yes"', 'isRequired is “yes”. Use true or false.'],
    ['": 15', '": 3', 'alertMinutes is “3”. Enter a whole number from 5 to 120 minutes'],
    ['2027-01-04', '04/01/2027', 'date is “04/01/2027”. Write it as year-month-day'],
    ['"Heparin"', `"${'x'.repeat(61)}"`, 'Keep the name to 60 characters.'],
    ['"REBOA"', '"HEPARIN"', 'label is “HEPARIN”. It is in the file twice.'],
    ['"reboa"', '"heparin"', 'code is “heparin”. It is in the file twice.'],
    ['"heparin"', '"morphine"', 'That code always means the drug “Morphine”.'],
    ['"reboa"', '"rosc"', 'code is “rosc”. The app keeps this code for itself.'],
    ['"reboa"', '"=1+1"', 'code is “=1+1”. Use up to 64 letters, digits and hyphens.'],
    [
      '"code": "rocuronium"',
      '"code": "roc"',
      'In inductionDrugCodes, item 2 is “rocuronium”. No drug in the file has that code.',
    ],
    ['"version": 1', '"version": 2', 'newer version of SceneStamp'],
    ['"version": 1,', '"version": 1', 'not valid JSON at line 4'],
  ])('replacing %s with %s is refused with the cause', async (original, replacement, expected) => {
    expect(await readContent(FIXTURE.replace(original, replacement))).toEqual({
      setup: null,
      message: expect.stringContaining(expected),
    });
  });

  test.each([
    ['an empty file', '', 'empty'],
    ['a truncated file', FIXTURE.slice(0, 500), 'incomplete'],
    ['a spreadsheet', 'job_id,code\n1,txa\n', 'not a SceneStamp service setup file'],
    ['other JSON', '[1, 2]', 'not a SceneStamp service setup file'],
    ['a file in Windows-1252', Buffer.from(FIXTURE, 'latin1'), 'save it again as UTF-8'],
    ['a file in UTF-16', Buffer.from(`\ufeff${FIXTURE}`, 'utf16le'), 'save it again as UTF-8'],
  ])('%s is refused with the cause', async (_title, content, expected) => {
    expect(await readContent(content)).toEqual({
      setup: null,
      message: expect.stringContaining(expected),
    });
  });

  test('a file over 1 MB is refused before any of it is read', async () => {
    const filePicking = createFakeFilePicking();
    const result = await readContent(FIXTURE.padEnd(1024 * 1024 + 1), filePicking);
    expect(result).toMatchObject({ message: expect.stringContaining('over 1 MB') });
    expect(filePicking.readByteCount).toBe(0);
  });
});

describe('importing', () => {
  test('a shared file gives another device the same setup', async () => {
    const settings = await importText(DEFAULT_SETTINGS);
    const text = serializeSetupFile(settings, 'Ynys Môn Air Ambulance', '2027-01-04');
    expect(await importText(DEFAULT_SETTINGS, text)).toEqual(settings);
  });

  test('importing twice changes nothing', async () => {
    const settings = await importText({
      ...DEFAULT_SETTINGS,
      drugs: [...DEFAULT_SETTINGS.drugs, OWN_HEPARIN],
    });
    expect(await importText(settings)).toEqual(settings);
  });

  test('personal settings are kept', async () => {
    const personal = {
      theme: 'dark' as const,
      keepAwake: false,
      confirmations: false,
      callSign: 'Helimed 99',
      isAppLockOn: true,
      retentionDays: 90,
      watchDrugCodes: ['txa'],
    };
    expect(await importText({ ...DEFAULT_SETTINGS, ...personal })).toMatchObject(personal);
  });

  test('an item that the file lacks is hidden, not deleted', async () => {
    const { drugs } = await importText(DEFAULT_SETTINGS);
    expect(drugs.find(({ code }) => code === 'morphine')?.isHidden).toBe(true);
  });

  test('a drug that the user added takes the team’s code, on the watch too', async () => {
    const { drugs, watchDrugCodes } = await importText({
      ...DEFAULT_SETTINGS,
      drugs: [OWN_HEPARIN],
      watchDrugCodes: ['id-1'],
    });
    expect(drugs.filter(({ label }) => /heparin/i.test(label))).toMatchObject([
      { code: 'heparin' },
    ]);
    expect(watchDrugCodes).toEqual(['heparin']);
  });
});

describe('the preview', () => {
  test.each([
    'Ketamine: group from “Pain” to “PHEA”',
    'heparin: unit from “micrograms” to “units”',
    'Heparin: takes the team’s code',
    expect.stringMatching(/^Hidden: Fentanyl, TXA, Morphine/),
    'REBOA: added',
    'The order changes',
    'Debrief: removed',
    'Age, sex and weight: Required from “off” to “on”',
    'On-scene alert from “Every 10 minutes” to “Every 15 minutes”',
    'Required timings from “Activation” to “Activation, On scene”',
    'Induction drugs from “Fentanyl, Ketamine, Rocuronium” to “Ketamine, Rocuronium”',
  ])('lists "%s"', async (expected) => {
    const settings = { ...DEFAULT_SETTINGS, drugs: [...DEFAULT_SETTINGS.drugs, OWN_HEPARIN] };
    const sections = describeSettingsChanges(settings, await importText(settings));
    expect(sections.flatMap(({ lines }) => lines)).toContainEqual(expected);
  });

  test('lists nothing for a device’s own file', async () => {
    const text = serializeSetupFile(DEFAULT_SETTINGS, 'Base', '2027-01-10');
    expect(
      describeSettingsChanges(DEFAULT_SETTINGS, await importText(DEFAULT_SETTINGS, text)),
    ).toEqual([]);
  });
});
