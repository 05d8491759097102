import type { NoteHeading } from '../settings/settings';
import type { Job } from './job';
import type { NoteEntry } from './note-entry';

export function hasNoteText(note: NoteEntry): boolean {
  return note.text.trim() !== '';
}

/** Returns one note per heading, followed by the notes with text whose heading was deleted. */
export function syncNotesWithHeadings(notes: NoteEntry[], headings: NoteHeading[]): NoteEntry[] {
  const currentNotes = headings.map(({ id, title, atmistSection, isRequired }) => ({
    headingId: id,
    title,
    atmistSection,
    isRequired,
    text: notes.find((note) => note.headingId === id)?.text ?? '',
  }));
  const retainedNotes = notes
    .filter((note) => hasNoteText(note) && !headings.some(({ id }) => id === note.headingId))
    .map((note) => ({ ...note, isRequired: false }));
  return [...currentNotes, ...retainedNotes];
}

export function setNoteText<T extends Job>(job: T, headingId: string, text: string): T {
  const notes = job.notes.map((note) => (note.headingId === headingId ? { ...note, text } : note));
  return { ...job, notes };
}
