import type { Job } from '@/lib/domain/job/job';
import { getPhaseTime } from '@/lib/domain/job/job-index';
import { editEntry, removeEntry } from '@/lib/domain/job/job-updates';
import { mergeEntryEvent, mergeUndoEvent } from '@/lib/watch/phone/merge';
import type { WatchEvent } from '@/lib/watch/protocol/protocol';

import { buildJob, buildPhase, parseTime } from '../../support/job-builder';

function buildEventFields(id: string, time: string) {
  return { id, jobId: 'job', time: parseTime(time) };
}

function buildDose(id: string, time: string): WatchEvent {
  return { ...buildEventFields(id, time), type: 'drug', code: 'txa', label: 'TXA' };
}

function buildStamp(id: string, time: string): WatchEvent {
  return { ...buildEventFields(id, time), type: 'phase', phase: 'onScene' };
}

function buildUndo(targetEventId: string, time = '10:20'): WatchEvent {
  return { ...buildEventFields(`undo-${targetEventId}`, time), type: 'undo', targetEventId };
}

function mergeEvents(job: Job, ...events: WatchEvent[]) {
  return events.reduce(
    (current, event) =>
      event.type === 'undo'
        ? mergeUndoEvent(current, event)
        : mergeEntryEvent(current, event, parseTime('11:00')),
    job,
  );
}

const PHONE_STAMPED_JOB = buildJob([buildPhase('onScene', '10:12')]);
const PHONE_STAMP_ID = PHONE_STAMPED_JOB.entries[0].id;

describe('a dose', () => {
  test("keeps the watch's time, not the time of arrival", () => {
    expect(mergeEvents(buildJob(), buildDose('a', '10:05')).entries).toMatchObject([
      { label: 'TXA', source: 'watch', time: parseTime('10:05'), isReceivedLate: false },
    ]);
  });

  test('is ignored when its id arrives again', () => {
    const job = mergeEvents(buildJob(), buildDose('a', '10:05'));
    expect(mergeEvents(job, buildDose('a', '10:05'))).toBe(job);
  });

  test('is kept beside an identical dose with another id', () => {
    const job = mergeEvents(buildJob(), buildDose('a', '10:05'), buildDose('b', '10:05'));
    expect(job.entries).toHaveLength(2);
  });

  test('is not restored by a retry after the user removed it', () => {
    const merged = mergeEvents(buildJob(), buildDose('a', '10:05'));
    const job = removeEntry(merged, 'a', 'removed', parseTime('10:06'));
    expect(mergeEvents(job, buildDose('a', '10:05')).entries).toEqual([]);
  });
});

describe('a phase stamped on both devices', () => {
  test.each([
    ['10:10', '10:10', '10:12'],
    ['10:14', '10:12', '10:14'],
  ])(
    'a watch stamp at %s gives %s, with %s as a correction',
    (stampTime, expectedTime, supersededTime) => {
      const job = mergeEvents(PHONE_STAMPED_JOB, buildStamp('a', stampTime));
      expect(getPhaseTime(job, 'onScene')).toEqual(parseTime(expectedTime));
      expect(job.corrections).toMatchObject([
        { type: 'superseded', oldValue: { time: parseTime(supersededTime) } },
      ]);
    },
  );

  test('a manual edit supersedes an earlier stamp', () => {
    const time = parseTime('10:15');
    const content = { kind: 'phase', phase: 'onScene', timeMode: 'chosen', time } as const;
    const job = editEntry(PHONE_STAMPED_JOB, PHONE_STAMP_ID, content, parseTime('10:16'));
    expect(getPhaseTime(mergeEvents(job, buildStamp('a', '10:10')), 'onScene')).toEqual(time);
  });

  test.each([
    ['10:14', null],
    ['10:16', parseTime('10:16')],
  ])('a clear at 10:15 supersedes only earlier stamps: %s', (stampTime, expectedTime) => {
    const job = removeEntry(PHONE_STAMPED_JOB, PHONE_STAMP_ID, 'removed', parseTime('10:15'));
    expect(getPhaseTime(mergeEvents(job, buildStamp('a', stampTime)), 'onScene')).toEqual(
      expectedTime,
    );
  });

  test('a clear does not restore the superseded stamp', () => {
    const job = mergeEvents(PHONE_STAMPED_JOB, buildStamp('a', '10:14'));
    const clearedJob = removeEntry(job, PHONE_STAMP_ID, 'removed', parseTime('11:05'));
    expect(getPhaseTime(clearedJob, 'onScene')).toBeNull();
  });
});

describe('undo on the watch', () => {
  test('removes its target and records a correction', () => {
    const job = mergeEvents(buildJob(), buildDose('a', '10:05'), buildUndo('a'));
    expect(job).toMatchObject({ entries: [], corrections: [{ type: 'undone' }] });
  });

  test('cancels a target that arrives after it', () => {
    expect(mergeEvents(buildJob(), buildUndo('a'), buildDose('a', '10:05')).entries).toEqual([]);
  });

  test("restores the phone's stamp that its target superseded", () => {
    const job = mergeEvents(PHONE_STAMPED_JOB, buildStamp('a', '10:10'), buildUndo('a'));
    expect(getPhaseTime(job, 'onScene')).toEqual(parseTime('10:12'));
  });

  test('does not restore a stamp that was itself undone', () => {
    const stamps = [buildStamp('a', '10:10'), buildStamp('b', '10:11')];
    expect(mergeEvents(buildJob(), ...stamps, buildUndo('b'), buildUndo('a')).entries).toEqual([]);
  });
});

describe('undo on the phone', () => {
  const UNDONE_AT = parseTime('11:05');

  test("of the watch's stamp restores the phone's superseded stamp", () => {
    const job = mergeEvents(PHONE_STAMPED_JOB, buildStamp('a', '10:10'));
    const updatedJob = removeEntry(job, 'a', 'undone', UNDONE_AT);
    expect(getPhaseTime(updatedJob, 'onScene')).toEqual(parseTime('10:12'));
  });

  test("of the phone's stamp restores the watch's superseded stamp", () => {
    const job = mergeEvents(PHONE_STAMPED_JOB, buildStamp('a', '10:14'));
    const updatedJob = removeEntry(job, PHONE_STAMP_ID, 'undone', UNDONE_AT);
    expect(getPhaseTime(updatedJob, 'onScene')).toEqual(parseTime('10:14'));
  });
});
