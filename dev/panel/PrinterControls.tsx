import type { ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet, Text } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/primitives/display/Card';
import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { type Option, OptionGroup } from '@/components/primitives/form/OptionGroup';
import { SwitchRow } from '@/components/primitives/form/SwitchRow';
import { PALETTES } from '@/lib/design/tokens';
import type { BluetoothProblem } from '@/lib/printing/printer-service';

import type { DevServices } from '../dev-services';
import type { PrinterFault } from '../fakes/printer/simulator-state';

const BLUETOOTH_OPTIONS: Option<BluetoothProblem | null>[] = [
  { value: null, label: 'Bluetooth on' },
  { value: 'bluetoothOff', label: 'Bluetooth off' },
  { value: 'bluetoothDenied', label: 'Bluetooth denied' },
];

const FAULT_OPTIONS: Option<PrinterFault | null>[] = [
  { value: null, label: 'Printer ready' },
  { value: 'poweredOff', label: 'Printer powered off' },
  { value: 'paperOut', label: 'Paper out' },
  { value: 'coverOpen', label: 'Cover open' },
  { value: 'noReply', label: 'No status reply' },
  { value: 'paperOutWhilePrinting', label: 'Paper out mid-print' },
  { value: 'disconnectWhilePrinting', label: 'Disconnect mid-print' },
];

const SWITCHES = [
  { key: 'isBatteryLow', title: 'Low battery' },
  { key: 'splitsReplies', title: 'Split replies' },
  { key: 'isSlow', title: 'Slow printer' },
] as const;

export function PrinterControls({ services }: { services: DevServices }): ReactElement {
  const { simulator } = services.printer;
  const state = useStore(simulator);
  const receipt = state.receipts.at(-1);
  return (
    <>
      <SectionLabel>Simulated printers</SectionLabel>
      <OptionGroup
        label="Bluetooth"
        options={BLUETOOTH_OPTIONS}
        value={state.bluetoothProblem}
        onSelect={(bluetoothProblem) => simulator.setState({ bluetoothProblem })}
      />
      <OptionGroup
        label="Printer fault"
        options={FAULT_OPTIONS}
        columnCount={3}
        value={state.fault}
        onSelect={(fault) => simulator.setState({ fault })}
      />
      <Card>
        {SWITCHES.map(({ key, title }) => (
          <SwitchRow
            key={key}
            title={title}
            isOn={state[key]}
            onChange={(isOn) => simulator.setState({ [key]: isOn })}
          />
        ))}
      </Card>
      {receipt && (
        <>
          <SectionLabel>{`Last receipt from ${receipt.deviceName}`}</SectionLabel>
          <ScrollView horizontal style={styles.paper}>
            <Text testID="receipt" style={styles.receiptText}>
              {receipt.lines.join('\n')}
            </Text>
          </ScrollView>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  paper: { flexGrow: 0, backgroundColor: PALETTES.light.white },
  receiptText: {
    padding: 8,
    color: PALETTES.light.ink,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 11,
  },
});
