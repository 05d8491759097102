import { useEffect, useState } from 'react';

import type { JobSummary } from '@/lib/domain/job/job-summary';
import type { JobFilter } from '@/lib/storage/job-list-query';

import { useStores } from './use-app';
import type { HistoryQuery } from './use-history';
import { useStoreSelector } from './use-store-selector';

const PAGE_SIZE = 30;

interface JobPages {
  /** Loading a further page leaves it `loaded`. */
  status: HistoryQuery<unknown>['status'];
  /** Newest first. While `loading`, the previous rows, which may be for another filter. */
  summaries: JobSummary[];
  loadNextPage: () => void;
}

interface LoadedRows extends Omit<JobPages, 'loadNextPage'> {
  filterJson: string;
  changeCount: number;
  /** The number of rows asked for, which is more than were found at the end of the list. */
  rowCount: number;
}

const NO_ROWS: LoadedRows = {
  status: 'loading',
  summaries: [],
  filterJson: '',
  changeCount: 0,
  rowCount: 0,
};

/** Reads the matching jobs a page at a time. `filter` is compared by value. */
export function useJobPages(filter: JobFilter): JobPages {
  const { history } = useStores();
  const changeCount = useStoreSelector(history, (state) => state.changeCount);
  const filterJson = JSON.stringify(filter);
  const [request, setRequest] = useState({ filterJson, rowCount: PAGE_SIZE });
  const [rows, setRows] = useState(NO_ROWS);
  const rowCount = request.filterJson === filterJson ? request.rowCount : PAGE_SIZE;
  const areRowsCurrent = rows.filterJson === filterJson && rows.changeCount === changeCount;

  useEffect(() => {
    if (areRowsCurrent && rows.rowCount >= rowCount) return;
    let isCurrent = true;
    // After a change, all the rows reached so far are read again, which keeps the scroll position.
    const keptRows = areRowsCurrent ? rows.summaries : [];
    const page = { offset: keptRows.length, limit: rowCount - keptRows.length };
    function showRows(status: JobPages['status'], summaries: JobSummary[]): void {
      if (isCurrent) setRows({ status, summaries, filterJson, changeCount, rowCount });
    }
    history.listJobs(JSON.parse(filterJson), page).then(
      (newRows) => showRows('loaded', [...keptRows, ...newRows]),
      () => showRows('failed', []),
    );
    return () => void (isCurrent = false);
  }, [history, filterJson, changeCount, rowCount, rows, areRowsCurrent]);

  return {
    status: areRowsCurrent ? rows.status : 'loading',
    summaries: rows.summaries,
    loadNextPage() {
      if (areRowsCurrent && rows.summaries.length === rowCount)
        setRequest({ filterJson, rowCount: rowCount + PAGE_SIZE });
    },
  };
}
