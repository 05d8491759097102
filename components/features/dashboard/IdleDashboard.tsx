import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CARD_CLASSES } from '@/components/primitives/display/Card';
import { ClockText } from '@/components/primitives/display/ClockText';
import { ListRow } from '@/components/primitives/display/ListRow';
import { Text } from '@/components/primitives/display/Text';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { useStores } from '@/hooks/use-app';
import { useNavigator } from '@/hooks/use-navigator';
import { useSettings } from '@/hooks/use-settings';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { formatTimestamp } from '@/lib/domain/time/time-format';

import { StorageNotice } from '../storage/StorageNotice';
import { WatchReviewNotice } from '../watch/WatchReviewNotice';
import { LastJob } from './LastJob';
import { StartJobControls } from './StartJobControls';
import { StartOfShift } from './StartOfShift';

export function IdleDashboard(): ReactElement {
  const lastJob = useStoreSelector(useStores().jobs, ({ data }) => data.lastJobSummary);
  const callSign = useSettings((settings) => settings.callSign);
  const navigator = useNavigator();
  return (
    <>
      <ScrollColumn className="pb-0">
        <View className="px-1">
          <Text role="heading" maxFontSizeMultiplier={1.3} className="text-3xl font-bold">
            SceneStamp
          </Text>
          <ClockText
            isTabular={false}
            color="muted"
            className="text-sm"
            getText={(now) =>
              `${formatTimestamp(now, 'EEEE d MMMM')} · ${callSign ?? 'no job running'}`
            }
          />
        </View>
        <StorageNotice />
        <WatchReviewNotice />
        {lastJob && <LastJob summary={lastJob} />}
        <StartOfShift />
        {!lastJob && (
          <ListRow
            title="New to SceneStamp?"
            subtitle="Read the guide, or try a simulation"
            icon="book-open-variant"
            className={CARD_CLASSES}
            onPress={() => navigator.navigate('SettingsPage', { page: 'guide' })}
          />
        )}
      </ScrollColumn>
      <StartJobControls />
    </>
  );
}
