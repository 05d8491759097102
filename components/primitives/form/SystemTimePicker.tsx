import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useMemo } from 'react';
import { Platform, View } from 'react-native';

import { useResolvedScheme } from '@/hooks/use-theme';
import type { TimePickerProps } from '@/lib/services/time-picker';

import { Button } from './Button';

/** An inline wheel on iOS, and a button that opens the clock dialog on Android. */
export function SystemTimePicker({
  value: { hour, minute },
  onChange,
}: TimePickerProps): ReactElement {
  const scheme = useResolvedScheme();
  // A new Date resets the iOS wheel. The day is arbitrary, and has no clock change in any zone.
  const date = useMemo(() => new Date(2021, 6, 14, hour, minute), [hour, minute]);

  function handleValueChange(_event: unknown, picked: Date): void {
    onChange({ hour: picked.getHours(), minute: picked.getMinutes() });
  }

  if (Platform.OS === 'android') {
    return (
      <Button
        label="Pick hour and minute"
        icon="clock-edit-outline"
        onPress={() =>
          DateTimePickerAndroid.open({
            mode: 'time',
            is24Hour: true,
            value: date,
            onValueChange: handleValueChange,
          })
        }
      />
    );
  }
  return (
    <View className="items-center">
      <DateTimePicker
        testID="time-picker"
        mode="time"
        display="spinner"
        // The locale is the only way to select a 24-hour wheel on iOS.
        locale="en-GB"
        themeVariant={scheme}
        value={date}
        onValueChange={handleValueChange}
      />
    </View>
  );
}
