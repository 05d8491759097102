import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Icon } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { Button } from '@/components/primitives/form/Button';
import { ActionBar } from '@/components/primitives/layout/ActionBar';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { ScrollFrame } from '@/components/primitives/layout/ScrollFrame';
import { useJobSelector } from '@/hooks/use-job';
import { useNavigator } from '@/hooks/use-navigator';
import { MIN_TARGET_SIZE } from '@/lib/design/tokens';

import { NoteField } from './NoteField';

function NoHeadings({ jobId }: { jobId: string }): ReactElement {
  const isActive = useJobSelector(jobId, (job) => job.status === 'active');
  const navigator = useNavigator();
  return (
    <ScrollColumn>
      <EmptyState
        icon="note-text-outline"
        title="No note headings"
        message={
          isActive
            ? 'Add a heading to write notes under it.'
            : 'This job had no headings when it ended, so it has no notes.'
        }
      >
        {isActive && (
          <Button
            label="Add headings"
            icon="plus"
            onPress={() => navigator.navigate('SettingsPage', { page: 'headings' })}
          />
        )}
      </EmptyState>
    </ScrollColumn>
  );
}

function NoteList({ jobId }: { jobId: string }): ReactElement {
  const notes = useJobSelector(jobId, (job) => job.notes);
  if (notes.length === 0) return <NoHeadings jobId={jobId} />;
  return (
    <ScrollFrame>
      {(handlers) => (
        // `bottomOffset` is measured from the caret, and leaves room for the field's Done button.
        <KeyboardAwareScrollView
          bottomOffset={MIN_TARGET_SIZE}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          {...handlers}
        >
          <View className="gap-3 px-3 py-2">
            <View className="flex-row items-center gap-2 px-1">
              <Icon name="shield-account-outline" color="muted" size={18} />
              <Text color="muted" className="flex-1 text-sm">
                Do not record names or other identifiers.
              </Text>
            </View>
            {notes.map((note) => (
              <NoteField key={note.headingId} jobId={jobId} note={note} />
            ))}
          </View>
        </KeyboardAwareScrollView>
      )}
    </ScrollFrame>
  );
}

export function NotesPane({ jobId }: { jobId: string }): ReactElement {
  const navigator = useNavigator();

  function openHandover(): void {
    Keyboard.dismiss();
    navigator.navigate('Report', { jobId, view: 'handover' });
  }

  return (
    <>
      <View className="flex-1">
        <NoteList jobId={jobId} />
      </View>
      <ActionBar>
        <Button label="Handover" icon="account-voice" variant="primary" onPress={openHandover} />
      </ActionBar>
    </>
  );
}
