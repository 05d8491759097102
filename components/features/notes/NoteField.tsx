import { memo, type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Badge } from '@/components/primitives/display/Badge';
import { Text } from '@/components/primitives/display/Text';
import { Button } from '@/components/primitives/form/Button';
import { TextField } from '@/components/primitives/form/TextField';
import { useErrorToast } from '@/hooks/use-error-toast';
import { useJobActions } from '@/hooks/use-job-actions';
import { ATMIST_LABELS } from '@/lib/domain/job/labels';
import type { AtmistSection, NoteEntry } from '@/lib/domain/job/note-entry';
import { findNoteLengthError, formatRemainingLength } from '@/lib/domain/job/note-length';
import { hasNoteText, setNoteText } from '@/lib/domain/job/notes';

import { SaveStatus } from '../entries/SaveStatus';
import { useSaveState } from '../entries/use-save-state';

function NoteSaveStatus({ jobId }: { jobId: string }): ReactElement {
  return <SaveStatus state={useSaveState(jobId, 'notes')} />;
}

function AtmistLetter({ section }: { section: AtmistSection }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`In the handover under ${ATMIST_LABELS[section]}`}
      className="min-h-6 min-w-6 items-center justify-center rounded-md bg-primary"
    >
      <Text color="primary-foreground" maxFontSizeMultiplier={1.3} className="text-xs font-bold">
        {section.charAt(0)}
      </Text>
    </View>
  );
}

interface NoteFieldProps {
  jobId: string;
  note: NoteEntry;
}

export const NoteField = memo(function NoteField({ jobId, note }: NoteFieldProps): ReactElement {
  const { headingId, title, atmistSection, isRequired, text } = note;
  const { updateJob } = useJobActions(jobId);
  const showError = useErrorToast();
  const [isFocused, setIsFocused] = useState(false);
  const [lengthError, setLengthError] = useState<string | null>(null);
  const remainingLength = formatRemainingLength(text);

  // `maxLength` would cut a paste silently, so an edit past the limit is refused whole.
  function changeText(nextText: string): void {
    const error = findNoteLengthError(nextText);
    setLengthError(error);
    // The error below a long note may be off screen, so it is also a toast.
    if (error) showError('Too long for this note', error);
    else updateJob((job) => setNoteText(job, headingId, nextText));
  }

  return (
    <View cssInterop={false} style={styles.field}>
      <View cssInterop={false} style={styles.header}>
        {atmistSection && <AtmistLetter section={atmistSection} />}
        <View cssInterop={false} style={styles.title}>
          <Text className="shrink text-sm font-semibold">{title}</Text>
          {isRequired && (
            <Badge label="Required" tone={hasNoteText(note) ? 'neutral' : 'warning'} />
          )}
          {!atmistSection && (
            <Text color="muted" className="text-xs">
              Full report only
            </Text>
          )}
        </View>
        {/* The width is reserved, so a change of status cannot rewrap the title and move the field. */}
        <View cssInterop={false} style={styles.status}>
          {isFocused && text !== '' && <NoteSaveStatus jobId={jobId} />}
        </View>
      </View>
      <TextField
        label={isRequired ? `${title}, required` : title}
        isLabelHidden
        multiline
        scrollEnabled={false}
        value={text}
        error={lengthError ?? undefined}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        // Return adds a line, and the keyboard covers the pane selector, so this is the way out.
        trailing={
          isFocused && (
            <Button
              label="Done"
              icon="keyboard-close"
              size="compact"
              variant="ghost"
              className="self-end"
              onPress={Keyboard.dismiss}
            />
          )
        }
      />
      {remainingLength ? (
        <Text color="muted" isTabular className="px-1 text-right text-xs">
          {remainingLength}
        </Text>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  field: { gap: 6 },
  header: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 4,
  },
  title: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  status: { minWidth: 56, alignItems: 'flex-end' },
});
