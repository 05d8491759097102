import { z } from 'zod';

import type { SqlConnection } from './database';
import { IN_JSON_ARRAY } from './job-tables';

/** The values of a job that have been in a backup. They tell a later copy from a diverged one. */
export interface JobVersions {
  /** Oldest first. */
  ids: string[];
  /** True unless the stored job is the last of those values. */
  isChanged: boolean;
}

export const NO_VERSIONS: JobVersions = { ids: [], isChanged: true };

/** Omits a job that has never been in a backup. */
export async function selectVersions(
  connection: SqlConnection,
  jobIds: string[],
): Promise<Map<string, JobVersions>> {
  const rows = await connection.getAllAsync<{ id: string; ids: string; isChanged: number }>(
    `SELECT id, version_ids AS ids, job_versions.revision != job_list.revision AS isChanged
     FROM job_versions JOIN job_list USING (id) WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify(jobIds)],
  );
  return new Map(
    rows.map(({ id, ids, isChanged }) => [
      id,
      { ids: z.array(z.string()).parse(JSON.parse(ids)), isChanged: isChanged === 1 },
    ]),
  );
}

/** Records that each stored job is now the last of its version ids. */
export async function saveVersions(
  connection: SqlConnection,
  versionIdsByJobId: Record<string, string[]>,
): Promise<void> {
  await connection.runAsync(
    `REPLACE INTO job_versions (id, revision, version_ids)
     SELECT job_list.id, revision, value FROM json_each(?) JOIN job_list ON job_list.id = key`,
    [JSON.stringify(versionIdsByJobId)],
  );
}

/** Leaves out any job that has been saved since the revision `checkpoint`. */
export async function markBackedUp(
  connection: SqlConnection,
  jobIds: string[],
  checkpoint = Number.MAX_SAFE_INTEGER,
): Promise<void> {
  await connection.runAsync(
    `UPDATE job_list SET is_backed_up = 1 WHERE id ${IN_JSON_ARRAY} AND revision <= ?`,
    [JSON.stringify(jobIds), checkpoint],
  );
}
