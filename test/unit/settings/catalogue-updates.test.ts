import fc from 'fast-check';

import {
  type CatalogueItem,
  DOSE_UNITS,
  INTERVENTION_GROUPS,
} from '@/lib/domain/catalogue/catalogue';
import {
  getCatalogueItems,
  moveCatalogueItem,
  saveCatalogueItem,
  saveCatalogueItemDuringJob,
} from '@/lib/domain/catalogue/catalogue-updates';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/domain/settings/settings';

function getItem(code: string) {
  return getCatalogueItems(DEFAULT_SETTINGS).find((item) => item.code === code)!;
}

/** The codes of each pane's buttons, in display order. */
function getButtonCodes({ drugs, interventions }: Settings) {
  const getCodes = (items: CatalogueItem[]) =>
    items.filter(({ isHidden }) => !isHidden).map(({ code }) => code);
  return {
    drugs: getCodes(drugs),
    arrest: getCodes(drugs.filter(({ isArrestDrug }) => isArrestDrug)),
    interventions: INTERVENTION_GROUPS.flatMap((name) =>
      getCodes(interventions.filter(({ group }) => group === name)),
    ),
  };
}

test.each([
  ['up', ['fentanyl', 'rocuronium', 'ketamine', 'txa']],
  ['down', ['fentanyl', 'ketamine', 'txa', 'rocuronium']],
  ['top', ['rocuronium', 'fentanyl', 'ketamine', 'txa']],
  ['bottom', ['fentanyl', 'ketamine', 'txa', 'morphine']],
] as const)('a drug moves %s', (direction, expected) => {
  const settings = moveCatalogueItem(DEFAULT_SETTINGS, 'rocuronium', direction);
  expect(getButtonCodes(settings).drugs.slice(0, 4)).toEqual(expected);
});

test('a move skips a hidden drug', () => {
  const settings = saveCatalogueItem(DEFAULT_SETTINGS, { ...getItem('ketamine'), isHidden: true });
  const { drugs } = getButtonCodes(moveCatalogueItem(settings, 'rocuronium', 'up'));
  expect(drugs.slice(0, 2)).toEqual(['rocuronium', 'fentanyl']);
});

test('the first intervention of a group does not move into the previous group', () => {
  expect(moveCatalogueItem(DEFAULT_SETTINGS, 'ventilator', 'up')).toEqual(DEFAULT_SETTINGS);
});

test('a drug that is hidden and shown again returns to its index', () => {
  const settings = saveCatalogueItem(DEFAULT_SETTINGS, { ...getItem('txa'), isHidden: true });
  expect(saveCatalogueItem(settings, getItem('txa'))).toEqual(DEFAULT_SETTINGS);
});

test('a regrouped intervention is last in its new group', () => {
  const item = { ...getItem('pre-oxygenation'), group: 'Breathing' } as const;
  const { interventions } = saveCatalogueItem(DEFAULT_SETTINGS, item);
  expect(interventions.findLast(({ group }) => group === 'Breathing')).toEqual(item);
});

describe('during a job', () => {
  const itemArbitrary: fc.Arbitrary<CatalogueItem> = fc.oneof(
    fc.record({
      category: fc.constant('drug'),
      code: fc.constantFrom('fentanyl', 'txa', 'amiodarone', 'new-drug'),
      label: fc.constant('Name'),
      isHidden: fc.boolean(),
      unit: fc.constantFrom(...DOSE_UNITS),
      isArrestDrug: fc.boolean(),
    }),
    fc.record({
      category: fc.constant('intervention'),
      code: fc.constantFrom('ventilator', 'splint', 'ultrasound', 'new-intervention'),
      label: fc.constant('Name'),
      isHidden: fc.boolean(),
      group: fc.constantFrom(...INTERVENTION_GROUPS),
    }),
  );

  test('no save changes the index of an existing button', () => {
    fc.assert(
      fc.property(fc.array(itemArbitrary), itemArbitrary, (earlierItems, item) => {
        const settings = earlierItems.reduce(saveCatalogueItem, DEFAULT_SETTINGS);
        const before = getButtonCodes(settings);
        const after = getButtonCodes(saveCatalogueItemDuringJob(settings, item));
        for (const pane of ['drugs', 'interventions'] as const)
          expect(after[pane].slice(0, before[pane].length)).toEqual(before[pane]);
      }),
    );
  });

  test('no save changes the drugs on the Arrest pane', () => {
    fc.assert(
      fc.property(fc.array(itemArbitrary), itemArbitrary, (earlierItems, item) => {
        const settings = earlierItems.reduce(saveCatalogueItem, DEFAULT_SETTINGS);
        const { arrest } = getButtonCodes(saveCatalogueItemDuringJob(settings, item));
        expect(arrest).toEqual(getButtonCodes(settings).arrest);
      }),
    );
  });

  test('a drug that stays hidden keeps its index and isArrestDrug', () => {
    const item = { ...getItem('amiodarone'), isHidden: true };
    const settings = saveCatalogueItem(DEFAULT_SETTINGS, item);
    expect(saveCatalogueItemDuringJob(settings, item)).toEqual(settings);
  });

  test('a hidden drug that is shown becomes the last button', () => {
    const settings = saveCatalogueItem(DEFAULT_SETTINGS, { ...getItem('txa'), isHidden: true });
    const { drugs } = getButtonCodes(saveCatalogueItemDuringJob(settings, getItem('txa')));
    expect(drugs.at(-1)).toBe('txa');
  });
});
