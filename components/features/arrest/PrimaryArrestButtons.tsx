import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/hooks/use-settings';
import { getArrestDrugs } from '@/lib/domain/arrest/arrest-controls';
import { ARREST_EVENTS, type EventType } from '@/lib/domain/catalogue/catalogue';

import { type ArrestButtonVariant, PrimaryArrestButton } from './PrimaryArrestButton';
import type { ArrestLayout } from './use-arrest-layout';

/** Shock, ROSC and the leading arrest drugs. A single row has room for one drug. */
export function PrimaryArrestButtons({
  jobId,
  layout,
}: {
  jobId: string;
  layout: ArrestLayout;
}): ReactElement {
  const [firstDrug, secondDrug] = useSettings((settings) =>
    getArrestDrugs(settings.drugs).slice(0, 2),
  );
  const isSingleRow = layout === 'short' || layout === 'largeText';

  function renderButton(variant: ArrestButtonVariant, eventType?: EventType): ReactElement | null {
    if (!eventType) return null;
    return (
      <PrimaryArrestButton
        jobId={jobId}
        eventType={eventType}
        variant={variant}
        isCompact={isSingleRow}
      />
    );
  }

  if (isSingleRow) {
    return (
      <View className={`flex-row gap-1 ${layout === 'largeText' ? 'h-20' : 'h-16'}`}>
        {renderButton('rosc', ARREST_EVENTS.rosc)}
        {renderButton('drug', firstDrug)}
        {renderButton('shock', ARREST_EVENTS.shock)}
      </View>
    );
  }
  return (
    <>
      <View cssInterop={false} style={styles.row}>
        {renderButton('drug', secondDrug)}
        {renderButton('rosc', ARREST_EVENTS.rosc)}
      </View>
      <View cssInterop={false} style={styles.row}>
        {renderButton('drug', firstDrug)}
        {renderButton('shock', ARREST_EVENTS.shock)}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { height: 76, flexDirection: 'row', gap: 6 },
});
