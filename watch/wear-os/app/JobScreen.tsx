import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { WatchJob } from '@/lib/watch/protocol/protocol';

import { DrugButtons } from '../components/DrugButtons';
import { JobPages } from '../components/JobPages';
import { ListPage } from '../components/ListPage';
import { PhaseButtons } from '../components/PhaseButtons';

type ListName = 'drugs' | 'phases';

export function JobScreen({ job }: { job: WatchJob }): ReactElement {
  const [openList, setOpenList] = useState<ListName | null>(null);

  return (
    <View className="flex-1">
      {/* The pages stay mounted below a list, so that they keep their scroll position. */}
      <View
        collapsable={false}
        aria-hidden={openList !== null}
        className={openList ? 'flex-1 opacity-0' : 'flex-1'}
      >
        <JobPages
          job={job}
          onOpenDrugs={() => setOpenList('drugs')}
          onOpenPhases={() => setOpenList('phases')}
        />
      </View>
      {openList && (
        <ListPage job={job} onBack={() => setOpenList(null)}>
          {openList === 'drugs' ? <DrugButtons job={job} /> : <PhaseButtons job={job} />}
        </ListPage>
      )}
    </View>
  );
}
