export function ArrestPane(_props: { jobId: string }): null {
  return null;
}
