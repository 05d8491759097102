export function VitalsPane(_props: { jobId: string }): null {
  return null;
}
