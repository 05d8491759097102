import { Activity, type ComponentType, type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ArrestPane } from '@/components/features/arrest/ArrestPane';
import { DrugsPane, InterventionsPane } from '@/components/features/events/CataloguePane';
import { NotesPane } from '@/components/features/notes/NotesPane';
import { TimingsPane } from '@/components/features/timings/TimingsPane';
import { VitalsPane } from '@/components/features/vitals/VitalsPane';
import { type Segment, SegmentedControl } from '@/components/primitives/form/SegmentedControl';
import { useWindowLayout } from '@/hooks/use-window-layout';

const PANES = {
  timings: TimingsPane,
  drugs: DrugsPane,
  interventions: InterventionsPane,
  arrest: ArrestPane,
  vitals: VitalsPane,
  notes: NotesPane,
} satisfies Record<string, ComponentType<{ jobId: string }>>;

type PaneName = keyof typeof PANES;

const SEGMENTS: Segment<PaneName>[] = [
  { value: 'timings', label: 'Timings', icon: 'timer-outline' },
  { value: 'drugs', label: 'Drugs', icon: 'needle' },
  { value: 'interventions', label: 'Interventions', icon: 'medical-bag' },
  { value: 'arrest', label: 'Arrest', icon: 'heart-flash' },
  { value: 'vitals', label: 'Vitals', icon: 'pulse' },
  { value: 'notes', label: 'Notes', icon: 'note-text-outline' },
];

interface JobPanesProps {
  jobId: string;
  initialPane?: PaneName;
}

export function JobPanes({ jobId, initialPane = 'timings' }: JobPanesProps): ReactElement {
  const [paneName, setPaneName] = useState(initialPane);
  const { isTablet } = useWindowLayout();
  const [visitedNames, setVisitedNames] = useState([initialPane]);

  function openPane(name: PaneName): void {
    Keyboard.dismiss();
    setPaneName(name);
    setVisitedNames((names) => (names.includes(name) ? names : [...names, name]));
  }

  // Showing a hidden pane again costs about a third of mounting it.
  function renderPane(name: PaneName): ReactElement {
    const Pane = PANES[name];
    const isHidden = name !== paneName;
    return (
      <Activity key={name} mode={isHidden ? 'hidden' : 'visible'}>
        <View cssInterop={false} style={styles.pane} aria-hidden={isHidden}>
          <Pane jobId={jobId} />
        </View>
      </Activity>
    );
  }

  return (
    <>
      {visitedNames.map(renderPane)}
      <SegmentedControl
        label="Job panes"
        segments={SEGMENTS}
        value={paneName}
        onChange={openPane}
        className={isTablet ? 'mx-3 mb-2' : 'rounded-none'}
      />
    </>
  );
}

const styles = StyleSheet.create({ pane: { flex: 1 } });
