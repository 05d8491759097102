export function NotesPane(_props: { jobId: string }): null {
  return null;
}
