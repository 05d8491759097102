import { type ComponentType, type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { type Segment, SegmentedControl } from '@/components/primitives/form/SegmentedControl';
import { VisibilityScope } from '@/components/primitives/layout/VisibilityScope';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { ArrestPane } from '../arrest/ArrestPane';
import { DrugsPane } from '../events/DrugsPane';
import { InterventionsPane } from '../events/InterventionsPane';
import { NotesPane } from '../notes/NotesPane';
import { TimingsPane } from '../timings/TimingsPane';
import { VitalsPane } from '../vitals/VitalsPane';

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

interface PaneLayerProps {
  jobId: string;
  name: PaneName;
  isShown: boolean;
}

/** A hidden pane keeps its layout and scroll position, so returning to it costs no render. */
function PaneLayer({ jobId, name, isShown }: PaneLayerProps): ReactElement {
  const Pane = PANES[name];
  return (
    <View
      testID="pane"
      collapsable={false}
      aria-hidden={!isShown}
      pointerEvents={isShown ? 'auto' : 'none'}
      className={`absolute inset-0 ${isShown ? 'opacity-100' : 'opacity-0'}`}
    >
      <VisibilityScope isShown={isShown}>
        <Pane jobId={jobId} />
      </VisibilityScope>
    </View>
  );
}

export function JobPanes({ jobId }: { jobId: string }): ReactElement {
  const [paneName, setPaneName] = useState<PaneName>('timings');
  const [openedNames, setOpenedNames] = useState<PaneName[]>(['timings']);
  const { isTablet } = useWindowLayout();

  function openPane(name: PaneName): void {
    Keyboard.dismiss();
    setPaneName(name);
    if (!openedNames.includes(name)) setOpenedNames([...openedNames, name]);
  }

  return (
    <>
      <View className="flex-1">
        {openedNames.map((name) => (
          <PaneLayer key={name} jobId={jobId} name={name} isShown={name === paneName} />
        ))}
      </View>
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
