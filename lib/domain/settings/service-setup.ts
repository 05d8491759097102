import type { CatalogueItem } from '../catalogue/catalogue';
import { getCatalogueItems, setCatalogueItems } from '../catalogue/catalogue-updates';
import { getComparisonKey } from '../catalogue/names';
import type { Settings } from './settings';

/** The settings that a team shares, with the name and date of its file. */
export type ServiceSetup = NonNullable<Settings['serviceSetup']> &
  Pick<
    Settings,
    | 'alertMinutes'
    | 'requiredTimings'
    | 'headings'
    | 'drugs'
    | 'interventions'
    | 'inductionDrugCodes'
  >;

/** Returns a function that finds the element of `items` with an item's code, or else its name. */
export function createCounterpartLookup(
  items: CatalogueItem[],
): (item: CatalogueItem) => CatalogueItem | undefined {
  const itemsByCode = new Map(items.map((item) => [item.code, item]));
  const itemsByName = new Map(items.map((item) => [getComparisonKey(item.label), item]));
  return ({ code, label }) => itemsByCode.get(code) ?? itemsByName.get(getComparisonKey(label));
}

/**
 * An item that the user added under the same name takes the team's code. Any other item that
 * `setup` lacks is kept, hidden. Personal settings are unchanged.
 */
export function applyServiceSetup(settings: Settings, setup: ServiceSetup): Settings {
  const { name, date, ...sharedSettings } = setup;
  const setupItems = getCatalogueItems(setup);
  const findSetupItem = createCounterpartLookup(setupItems);
  const keptItems = getCatalogueItems(settings)
    .filter((item) => !findSetupItem(item))
    .map((item) => ({ ...item, isHidden: true }));
  const watchDrugCodes = settings.watchDrugCodes
    .flatMap((code) => settings.drugs.find((drug) => drug.code === code) ?? [])
    .map((drug) => findSetupItem(drug) ?? drug)
    .filter(({ category }) => category === 'drug')
    .map(({ code }) => code);
  return setCatalogueItems(
    {
      ...settings,
      ...sharedSettings,
      serviceSetup: { name, date },
      watchDrugCodes: [...new Set(watchDrugCodes)],
    },
    [...setupItems, ...keptItems],
  );
}
