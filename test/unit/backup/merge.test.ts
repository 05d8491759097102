import { createBatchOptions, createPhone, RECOVERY_KEY } from '../../support/backup-driver';
import { buildCompletedJob, buildEvent, buildJob } from '../../support/job-builder';

const JOB = buildCompletedJob([buildEvent('ketamine', '10:05')], '11:00');

/** The lead's phone has imported the first backup of the clinician's. */
async function createTwoPhones() {
  const clinician = await createPhone({ completedJobs: [JOB] });
  const firstFile = await clinician.createBackup();
  const lead = await createPhone();
  await lead.importFile(firstFile);
  return { clinician, lead, firstFile };
}

describe('merging', () => {
  test('importing a file twice changes nothing', async () => {
    const { lead, firstFile } = await createTwoPhones();
    const storedText = lead.services.database.dumpText();
    expect(await lead.importFile(firstFile)).toEqual({ present: 1 });
    expect(lead.services.database.dumpText()).toBe(storedText);
  });

  test('a later copy replaces the job, even if only a note changed', async () => {
    const { clinician, lead } = await createTwoPhones();
    await clinician.setDebrief(JOB.id, 'Added later');
    expect(await lead.importFile(await clinician.createBackup())).toEqual({ updated: 1 });
    expect(await lead.getDebrief(JOB.id)).toBe('Added later');
  });

  test('a later copy replaces the job when a backup between them was missed', async () => {
    const { clinician, lead } = await createTwoPhones();
    await clinician.setDebrief(JOB.id, 'Second');
    await clinician.createBackup();
    await clinician.setDebrief(JOB.id, 'Third');
    expect(await lead.importFile(await clinician.createBackup())).toEqual({ updated: 1 });
  });

  test('an older copy never replaces the job', async () => {
    const { clinician, firstFile } = await createTwoPhones();
    await clinician.setDebrief(JOB.id, 'Added later');
    expect(await clinician.importFile(firstFile)).toEqual({ older: 1 });
    expect(await clinician.getDebrief(JOB.id)).toBe('Added later');
  });

  test.each([false, true])(
    'a diverged copy never replaces the job (own change backed up: %s)',
    async (isBackedUp) => {
      const { clinician, lead } = await createTwoPhones();
      await clinician.setDebrief(JOB.id, 'Clinician');
      await lead.setDebrief(JOB.id, 'Lead');
      if (isBackedUp) await lead.createBackup();
      expect(await lead.importFile(await clinician.createBackup())).toEqual({ diverged: 1 });
      expect(await lead.getDebrief(JOB.id)).toBe('Lead');
    },
  );

  test('the active job is left alone', async () => {
    const { firstFile } = await createTwoPhones();
    const activeJob = buildJob([], { id: JOB.id });
    const phone = await createPhone({ activeJob });
    expect(await phone.importFile(firstFile)).toEqual({ active: 1 });
    expect(phone.jobs.getState().data.activeJob).toEqual(activeJob);
  });

  test('an unreadable stored job is not overwritten', async () => {
    const { lead, firstFile } = await createTwoPhones();
    lead.services.database.setRecord(JOB.id, '{"dama');
    expect(await lead.importFile(firstFile)).toEqual({ unreadableHere: 1 });
  });

  test('a preview saves nothing', async () => {
    const { firstFile } = await createTwoPhones();
    const phone = await createPhone();
    const backup = await phone.openFile(firstFile, RECOVERY_KEY);
    expect(await phone.backup.previewImport(backup, createBatchOptions())).toEqual({ new: 1 });
    expect(phone.services.database.getJobIds()).toEqual([]);
  });

  test('a cancelled import saves nothing', async () => {
    const { firstFile } = await createTwoPhones();
    const phone = await createPhone();
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(
      phone.backup.importJobs(await phone.openFile(firstFile, RECOVERY_KEY), options),
    ).rejects.toThrow();
    expect(phone.services.database.getJobIds()).toEqual([]);
  });

  test('a full disk saves nothing', async () => {
    const { firstFile } = await createTwoPhones();
    const phone = await createPhone();
    phone.services.database.shouldFail = (_operation, sql) => sql === 'COMMIT';
    await expect(phone.importFile(firstFile)).rejects.toThrow();
    expect(phone.services.database.getJobIds()).toEqual([]);
  });

  test('a key that opened a file opens the next without being typed', async () => {
    const { clinician, lead } = await createTwoPhones();
    expect((await lead.openFile(await clinician.createBackup(), undefined)).key).toBe(RECOVERY_KEY);
  });
});

describe('settings', () => {
  async function openSettingsBackup(state: Parameters<typeof createPhone>[0]) {
    const file = await (await createPhone({ settings: { alertMinutes: 25 } })).createBackup();
    const phone = await createPhone(state);
    return { phone, file, backup: await phone.openFile(file, RECOVERY_KEY) };
  }

  test('are not restored by importing jobs', async () => {
    const { phone, file } = await openSettingsBackup({});
    await phone.importFile(file);
    expect(phone.settings.getState().data.alertMinutes).toBe(10);
  });

  test('are restored when asked', async () => {
    const { phone, backup } = await openSettingsBackup({});
    await phone.backup.restoreSettings(backup);
    expect(phone.settings.getState().data.alertMinutes).toBe(25);
  });

  test('do not turn the app lock off', async () => {
    const { phone, backup } = await openSettingsBackup({ settings: { isAppLockOn: true } });
    await phone.backup.restoreSettings(backup);
    expect(phone.settings.getState().data.isAppLockOn).toBe(true);
  });

  test('are not restored during a job', async () => {
    const { phone, backup } = await openSettingsBackup({ activeJob: buildJob() });
    expect(await phone.backup.restoreSettings(backup)).toBe(false);
  });

  test('are left out of a backup of selected jobs', async () => {
    const phone = await createPhone({ completedJobs: [JOB] });
    expect(
      (await phone.openFile(await phone.createBackup([JOB.id]), RECOVERY_KEY)).settings,
    ).toBeNull();
  });
});

describe('the count of jobs in no backup', () => {
  test('leaves out a job that was backed up or imported', async () => {
    const { clinician, lead } = await createTwoPhones();
    expect(await clinician.history.countJobs({ isBackedUp: false })).toBe(0);
    expect(await lead.history.countJobs({ isBackedUp: false })).toBe(0);
  });

  test('includes a job that was corrected after its backup', async () => {
    const { clinician } = await createTwoPhones();
    await clinician.setDebrief(JOB.id, 'Added later');
    expect(await clinician.history.countJobs({ isBackedUp: false })).toBe(1);
  });
});

test('a cancelled backup leaves no file', async () => {
  const phone = await createPhone({ completedJobs: [JOB] });
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(phone.backup.writeBackup({ key: RECOVERY_KEY }, options)).rejects.toThrow();
  expect(phone.services.fileSharing.cachedFiles.size).toBe(0);
});
