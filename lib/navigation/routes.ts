export type ReportView = 'handover' | 'report' | 'timeline';

export type SettingsPageName =
  | 'alert'
  | 'requiredTimings'
  | 'headings'
  | 'atmist'
  | 'catalogue'
  | 'induction'
  | 'serviceSetup'
  | 'printers'
  | 'watch'
  | 'backup'
  | 'retention'
  | 'guide';

/** The first four routes are the tabs. The tab bar does not list the others. */
export type Routes = {
  Dashboard: undefined;
  /** The job `arrestJobId` opens on its Arrest pane. */
  Job: { arrestJobId: string } | undefined;
  Jobs: undefined;
  Settings: undefined;
  Report: { jobId: string; view: ReportView };
  /** Opens at the entry `entryId`, if it is given. */
  EventLog: { jobId: string; entryId?: string };
  CompletedJob: { jobId: string };
  /** Edits the snapshot `snapshotId`, or adds one if it is absent. */
  VitalsForm: { jobId: string; snapshotId?: string };
  Audit: undefined;
  /** Lists the given jobs. With `isPreselected`, they start selected. */
  JobSubset: { title: string; jobIds: string[]; isPreselected?: boolean };
  Compare: { jobIds: string[] };
  SettingsPage: { page: SettingsPageName };
  AddPrinter: undefined;
  WatchReview: undefined;
  StorageProblems: undefined;
};
