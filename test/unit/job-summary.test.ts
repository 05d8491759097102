import { ARREST_EVENTS } from '@/lib/domain/catalogue/catalogue';
import type { EntryContent } from '@/lib/domain/job/entry';
import { summarizeJob } from '@/lib/domain/job/job-summary';
import { setNoteText } from '@/lib/domain/job/notes';

import { buildCompletedJob, buildEvent } from '../support/job-builder';

function getKeyEvents(contents: EntryContent[]) {
  const { keyEvents } = summarizeJob(buildCompletedJob(contents, '11:00'));
  return keyEvents.map(({ label, count }) => [label, count]);
}

function getComplaint(text: string) {
  return summarizeJob(setNoteText(buildCompletedJob([], '11:00'), 'mechanism', text)).complaint;
}

test('distinctive events are listed in place of routine ones', () => {
  const codes = ['iv-access', 'red-cells', 'red-cells', 'thoracotomy'];
  expect(getKeyEvents(codes.map((code) => buildEvent(code, '10:00')))).toEqual([
    ['Thoracotomy', 1],
    ['Red cells', 2],
  ]);
});

test('a job with no distinctive event lists its treatments', () => {
  expect(getKeyEvents([buildEvent('paracetamol', '10:00')])).toEqual([['Paracetamol', 1]]);
});

test('an arrest leads the key events', () => {
  expect(getKeyEvents([buildEvent(ARREST_EVENTS.shock, '10:00')])).toEqual([
    ['Arrest', 1],
    ['Shock', 1],
  ]);
});

test('the complaint is the first line of the mechanism note', () => {
  expect(getComplaint('\n Fall from a ladder \nAbout 3 m')).toBe('Fall from a ladder');
});

test('a long complaint ends in an ellipsis', () => {
  expect(getComplaint('a'.repeat(200))).toBe(`${'a'.repeat(60)}…`);
});
