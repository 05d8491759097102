export function NextAlertText(_props: { jobId: string }): null {
  return null;
}
