import { type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CARD_CLASSES } from '@/components/primitives/display/Card';
import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { SwitchRow } from '@/components/primitives/form/SwitchRow';
import { PALETTES } from '@/lib/design/tokens';
import { createWrist } from '@/lib/watch/wrist/wrist';
import { WatchApp } from '@/watch/wear-os/app/WatchApp';

import type { DevServices } from '../dev-services';
import { createSimulatedWatchServices } from '../fakes/simulated-watch';

/** The smallest round Wear OS display. */
const SCREEN_SIZE = 192;

function SimulatedWatch({ services }: { services: DevServices }): ReactElement {
  const wrist = useMemo(() => createWrist(createSimulatedWatchServices(services)), [services]);
  useEffect(() => wrist.start(), [wrist]);
  return <WatchApp wrist={wrist} screenSize={SCREEN_SIZE} />;
}

/** Closing the panel kills the watch app, and opening it launches the app on its stored outbox. */
export function WatchControls({ services }: { services: DevServices }): ReactElement {
  const { link } = services.watchTransport;
  const { isPaired, isOutOfRange } = useStore(link);
  return (
    <>
      <SectionLabel>Watch</SectionLabel>
      <SwitchRow
        title="Watch paired"
        className={CARD_CLASSES}
        isOn={isPaired}
        onChange={(isOn) => link.setState({ isPaired: isOn })}
      />
      {isPaired && (
        <>
          <SwitchRow
            title="Out of range"
            className={CARD_CLASSES}
            isOn={isOutOfRange}
            onChange={(isOn) => link.setState({ isOutOfRange: isOn })}
          />
          <View style={styles.bezel}>
            <View testID="watch" style={styles.display}>
              <SimulatedWatch services={services} />
            </View>
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bezel: {
    alignSelf: 'center',
    padding: 8,
    borderRadius: SCREEN_SIZE,
    borderWidth: 4,
    borderColor: PALETTES.dark.outline,
  },
  display: {
    width: SCREEN_SIZE,
    height: SCREEN_SIZE,
    borderRadius: SCREEN_SIZE / 2,
    overflow: 'hidden',
  },
});
