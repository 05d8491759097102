import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ClockText } from '@/components/primitives/display/ClockText';
import { Icon, type IconName } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { Notice } from '@/components/primitives/feedback/Notice';
import type { Tone } from '@/lib/design/tokens';
import { isBatteryLow, type PrinterCheck } from '@/lib/printing/printer';

import {
  formatBattery,
  formatCheckConnection,
  formatPaper,
  getBatteryTone,
  getPaperTone,
  PROBLEM_TEXTS,
} from './printer-text';

interface ResultTileProps {
  label: string;
  value: string;
  icon: IconName;
  tone: Tone;
}

function ResultTile({ label, value, icon, tone }: ResultTileProps): ReactElement {
  return (
    <View
      accessible
      testID={`check-${label}`}
      className={`flex-1 justify-center rounded-xl border px-3 py-2.5 bg-${tone}-fill border-${tone}-border`}
    >
      <View className="flex-row items-center gap-1">
        <Icon name={icon} color={tone} size={16} />
        <Text color={tone} className="shrink text-sm font-medium">
          {label}
        </Text>
      </View>
      <Text color={tone} maxFontSizeMultiplier={1.3} className="text-xl font-bold">
        {value}
      </Text>
    </View>
  );
}

export function CheckResult({ check }: { check: PrinterCheck }): ReactElement {
  const { status } = check;
  return (
    <>
      <ClockText
        isTabular={false}
        color={status ? 'muted' : 'danger'}
        className="px-1 text-sm font-medium"
        getText={(now) => formatCheckConnection(check, now)}
      />
      {status ? (
        <View className="flex-row gap-2">
          <ResultTile
            label="Paper"
            value={formatPaper(status)}
            icon="paper-roll-outline"
            tone={getPaperTone(status)}
          />
          <ResultTile
            label="Battery"
            value={formatBattery(status)}
            icon={isBatteryLow(status) ? 'battery-alert-variant-outline' : 'battery-outline'}
            tone={getBatteryTone(status)}
          />
        </View>
      ) : (
        <Notice tone="danger" icon="printer-off" {...PROBLEM_TEXTS.notFound} />
      )}
    </>
  );
}
