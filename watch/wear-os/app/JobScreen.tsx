import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import type { JobSnapshot } from '@/lib/watch-sync/protocol';

import { DrugButtons } from '../components/DrugButtons';
import { JobPages } from '../components/JobPages';
import { ListPage } from '../components/ListPage';
import { PhaseButtons } from '../components/PhaseButtons';

const DOUBLE_TAP_MS = 400;

type ListName = 'drugs' | 'phases';

export function JobScreen({ job }: { job: JobSnapshot }): ReactElement {
  const [openList, setOpenList] = useState<ListName | null>(null);
  // Opening or closing a list puts another button under the finger, which a double tap must not press.
  const [isTouchBlocked, setIsTouchBlocked] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsTouchBlocked(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timeoutId);
  }, [isTouchBlocked]);

  function showList(list: ListName | null): void {
    setOpenList(list);
    setIsTouchBlocked(true);
  }

  return (
    <View className="flex-1" style={{ pointerEvents: isTouchBlocked ? 'none' : 'auto' }}>
      {/* The pages stay mounted below a list, so that they keep their scroll position. */}
      <View aria-hidden={openList !== null} className={openList ? 'flex-1 opacity-0' : 'flex-1'}>
        <JobPages
          job={job}
          onOpenDrugs={() => showList('drugs')}
          onOpenPhases={() => showList('phases')}
        />
      </View>
      {openList && (
        <ListPage job={job} onBack={() => showList(null)}>
          {openList === 'drugs' ? <DrugButtons job={job} /> : <PhaseButtons job={job} />}
        </ListPage>
      )}
    </View>
  );
}
