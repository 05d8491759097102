export function Timeline(_props: { jobId: string }): null {
  return null;
}
