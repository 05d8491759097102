import { screen } from '@testing-library/react-native';

import { GROUP_APPEARANCE } from '@/components/features/events/group-appearance';
import { getCatalogueItems } from '@/lib/domain/catalogue/catalogue-updates';
import { DEFAULT_SETTINGS } from '@/lib/domain/settings/settings';

import { press } from './app-driver';

/** Matches `label` with or without the count or summary that follows it. */
function matchLabel(label: string) {
  return new RegExp(`^${label.replace(/[.()]/g, '\\$&')}(,|$)`);
}

/** Presses a default drug or intervention, first opening its group unless it is displayed. */
export async function pressItem(label: string) {
  const item = getCatalogueItems(DEFAULT_SETTINGS).find((other) => other.label === label);
  if (item && !screen.queryByLabelText(matchLabel(label)))
    await press(matchLabel(GROUP_APPEARANCE[item.group].label));
  await press(matchLabel(label));
}

export async function pressKeys(text: string) {
  for (const key of text) await press(key === '.' ? 'Decimal point' : key);
}

/** From Drugs, logs a dose at Now. `options` are pressed after the number, such as `g` and `IV`. */
export async function logDose(label: string, dose: string, ...options: string[]) {
  await pressItem(label);
  await pressKeys(dose);
  for (const option of options) await press(option);
  await press(/^Now/);
}
