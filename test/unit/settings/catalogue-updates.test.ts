import fc from 'fast-check';

import { getArrestDrugs } from '@/lib/domain/arrest/arrest-controls';
import {
  type CatalogueItem,
  DRUG_GROUPS,
  DRUG_UNITS,
  INTERVENTION_GROUPS,
} from '@/lib/domain/catalogue/catalogue';
import {
  getGroupButtons,
  getShownItems,
  GROUP_NAMES,
  type GroupName,
} from '@/lib/domain/catalogue/catalogue-groups';
import {
  getCatalogueItems,
  moveCatalogueItem,
  saveCatalogueItem,
  saveCatalogueItemDuringJob,
  setItemsHidden,
} from '@/lib/domain/catalogue/catalogue-updates';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/domain/settings/settings';

const JOB_ID = 'job';

function getItem(code: string) {
  return getCatalogueItems(DEFAULT_SETTINGS).find((item) => item.code === code)!;
}

function getButtonCodes(settings: Settings, groupName: GroupName) {
  return getShownItems(getCatalogueItems(settings), groupName).map(({ code }) => code);
}

function getArrestCodes({ drugs }: Settings) {
  return getArrestDrugs(drugs).map(({ code }) => code);
}

function hideItems(...codes: string[]) {
  return setItemsHidden(DEFAULT_SETTINGS, new Set(codes), true);
}

test.each([
  ['up', ['fentanyl', 'rocuronium', 'ketamine', 'txa']],
  ['down', ['fentanyl', 'ketamine', 'txa', 'rocuronium']],
  ['top', ['rocuronium', 'fentanyl', 'ketamine', 'txa']],
  ['bottom', ['fentanyl', 'ketamine', 'txa', 'morphine']],
] as const)('a drug moves %s', (direction, expected) => {
  const settings = moveCatalogueItem(DEFAULT_SETTINGS, 'rocuronium', 'Common', direction);
  expect(getButtonCodes(settings, 'Common').slice(0, 4)).toEqual(expected);
});

test('a move skips a hidden drug', () => {
  const settings = moveCatalogueItem(hideItems('ketamine'), 'rocuronium', 'Common', 'up');
  expect(getButtonCodes(settings, 'Common').slice(0, 2)).toEqual(['rocuronium', 'fentanyl']);
});

test('the first intervention of a group does not move into the previous group', () => {
  expect(moveCatalogueItem(DEFAULT_SETTINGS, 'ventilator', 'Breathing', 'up')).toEqual(
    DEFAULT_SETTINGS,
  );
});

test('drugs that are hidden and shown again have their index and settings', () => {
  const codes = ['amiodarone', 'txa'];
  expect(setItemsHidden(hideItems(...codes), new Set(codes), false)).toEqual(DEFAULT_SETTINGS);
});

test('a regrouped intervention is last in its new group', () => {
  const item = { ...getItem('pre-oxygenation'), group: 'Breathing' } as CatalogueItem;
  expect(getButtonCodes(saveCatalogueItem(DEFAULT_SETTINGS, item), 'Breathing').at(-1)).toBe(
    item.code,
  );
});

test('a regrouped drug keeps its index in Common', () => {
  const item = { ...getItem('ketamine'), group: 'PHEA' } as CatalogueItem;
  expect(getButtonCodes(saveCatalogueItem(DEFAULT_SETTINGS, item), 'Common')[1]).toBe('ketamine');
});

describe('during a job', () => {
  const itemArbitrary: fc.Arbitrary<CatalogueItem> = fc.oneof(
    fc.record({
      category: fc.constant('drug'),
      code: fc.constantFrom('fentanyl', 'txa', 'amiodarone', 'new-drug'),
      label: fc.constant('Name'),
      isHidden: fc.boolean(),
      unit: fc.constantFrom(...DRUG_UNITS),
      group: fc.constantFrom(...DRUG_GROUPS),
      isPinned: fc.boolean(),
      color: fc.constant(null),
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
  const settingsArbitrary = fc
    .tuple(fc.array(itemArbitrary), fc.array(itemArbitrary))
    .map(([itemsBeforeJob, itemsDuringJob]) =>
      itemsDuringJob.reduce(
        (settings, item) => saveCatalogueItemDuringJob(settings, item, JOB_ID),
        itemsBeforeJob.reduce(saveCatalogueItem, DEFAULT_SETTINGS),
      ),
    );

  test('no save changes the index of an existing button, Other included', () => {
    fc.assert(
      fc.property(settingsArbitrary, itemArbitrary, (settings, item) => {
        const nextSettings = saveCatalogueItemDuringJob(settings, item, JOB_ID);
        for (const groupName of GROUP_NAMES[item.category]) {
          const [codes, nextCodes] = [settings, nextSettings].map((value) =>
            getGroupButtons(value, JOB_ID, item.category, groupName).map(({ code }) => code),
          );
          expect(nextCodes.slice(0, codes.length)).toEqual(codes);
        }
      }),
    );
  });

  test('no save changes the index of an arrest drug', () => {
    fc.assert(
      fc.property(settingsArbitrary, itemArbitrary, (settings, item) => {
        const codes = getArrestCodes(settings);
        expect(
          getArrestCodes(saveCatalogueItemDuringJob(settings, item, JOB_ID)).slice(0, codes.length),
        ).toEqual(codes);
      }),
    );
  });

  test('an arrest drug that is shown again is still an arrest drug', () => {
    const settings = saveCatalogueItemDuringJob(
      hideItems('lidocaine'),
      getItem('lidocaine'),
      JOB_ID,
    );
    expect(getArrestCodes(settings)).toContain('lidocaine');
  });

  test('a drug that would replace a button on the Arrest pane stays hidden', () => {
    const settings = hideItems('amiodarone');
    expect(saveCatalogueItemDuringJob(settings, getItem('amiodarone'), JOB_ID)).toEqual(settings);
  });

  test('a hidden drug that is shown becomes the last button of its group', () => {
    const settings = saveCatalogueItemDuringJob(hideItems('txa'), getItem('txa'), JOB_ID);
    expect(getGroupButtons(settings, JOB_ID, 'drug', 'Trauma').at(-1)?.code).toBe('txa');
  });

  test('Other is last again in the next job', () => {
    const settings = saveCatalogueItemDuringJob(hideItems('txa'), getItem('txa'), JOB_ID);
    expect(getGroupButtons(settings, 'next-job', 'drug', 'Trauma').at(-1)?.code).toBe('other-drug');
  });
});
