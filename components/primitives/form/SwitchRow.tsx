import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow, type ListRowProps } from '../display/ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'className' | 'isDisabled'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, because the system switch is too small for a gloved finger. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const trackClasses = isOn
    ? 'items-end border-primary bg-primary'
    : 'items-start border-outline bg-border';
  return (
    <ListRow
      role="switch"
      isSelected={isOn}
      haptic="selection"
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          className={`h-8 w-[52px] justify-center rounded-full border px-[3px] ${trackClasses}`}
        >
          <View
            className={`h-6 w-6 rounded-full ${isOn ? 'bg-primary-foreground' : 'bg-outline'}`}
          />
        </View>
      }
      {...rowProps}
    />
  );
}
