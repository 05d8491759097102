import { type ChangeEvent, type ReactElement, useState } from 'react';

import { usePalette, useResolvedScheme } from '@/hooks/use-theme';
import { FONT_FAMILIES, MIN_TARGET_SIZE } from '@/lib/design/tokens';
import type { TimePickerProps } from '@/lib/services/time-picker';

const TIME_PATTERN = /^([01]\d|2[0-3]):?([0-5]\d)$/;

/** A 24-hour text field, because `<input type="time">` follows the browser's 12-hour locale. */
export function BrowserTimePicker({ value, onChange }: TimePickerProps): ReactElement {
  const palette = usePalette();
  const colorScheme = useResolvedScheme();
  const [partialText, setPartialText] = useState<string | null>(null);
  const valueText = [value.hour, value.minute]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const match = TIME_PATTERN.exec(target.value);
    setPartialText(match ? null : target.value);
    if (match) onChange({ hour: Number(match[1]), minute: Number(match[2]) });
  }

  return (
    <input
      aria-label="Hour and minute"
      inputMode="numeric"
      value={partialText ?? valueText}
      onChange={handleChange}
      onFocus={({ target }) => target.select()}
      onBlur={() => setPartialText(null)}
      style={{
        minHeight: MIN_TARGET_SIZE,
        border: `1px solid ${palette.outline}`,
        borderRadius: 12,
        background: palette.card,
        color: palette.foreground,
        colorScheme,
        font: `30px ${FONT_FAMILIES.semibold}`,
        textAlign: 'center',
      }}
    />
  );
}
