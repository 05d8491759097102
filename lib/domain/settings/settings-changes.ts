import type { CatalogueItem } from '../catalogue/catalogue';
import { getCatalogueItems } from '../catalogue/catalogue-updates';
import { ATMIST_LABELS } from '../job/labels';
import { createCounterpartLookup } from './service-setup';
import type { NoteHeading, Settings } from './settings';
import {
  formatAlertInterval,
  formatInductionDrugs,
  formatRequiredTimings,
} from './settings-format';

export interface ChangeSection {
  title: string;
  lines: string[];
}

/** The text of each field that a change can be described by, keyed by the field's name for users. */
type FieldTexts = Record<string, string>;

interface ListComparison<Item> {
  before: Item[];
  after: Item[];
  findEarlier: (item: Item) => Item | undefined;
  getFields: (item: Item) => FieldTexts & { name: string };
}

function formatSwitch(isOn: boolean): string {
  return isOn ? 'on' : 'off';
}

function getItemFields(item: CatalogueItem): FieldTexts & { name: string } {
  return {
    name: item.label,
    kind: item.category,
    group: item.group,
    ...(item.category === 'drug' && {
      unit: item.unit,
      colour: item.color ?? 'none',
      'Pin to Common': formatSwitch(item.isPinned),
      'In Arrest': formatSwitch(item.isArrestDrug),
    }),
  };
}

function getHeadingFields({
  title,
  atmistSection,
  isRequired,
}: NoteHeading): FieldTexts & { name: string } {
  return {
    name: title,
    handover: atmistSection ? ATMIST_LABELS[atmistSection] : 'none',
    Required: formatSwitch(isRequired),
  };
}

function describeFieldChanges(before: FieldTexts, after: FieldTexts): string[] {
  return Object.keys(after)
    .filter((field) => field in before && before[field] !== after[field])
    .map((field) => `${field} from “${before[field]}” to “${after[field]}”`);
}

function describeListChanges<Item extends object>({
  before,
  after,
  findEarlier,
  getFields,
}: ListComparison<Item>): string[] {
  const keptItems = new Set(after.flatMap((item) => findEarlier(item) ?? []));
  const itemLines = after.flatMap((item) => {
    const earlier = findEarlier(item);
    const fields = getFields(item);
    if (!earlier) return `${fields.name}: added${fields.unit ? ` (${fields.unit})` : ''}`;
    const earlierFields = getFields(earlier);
    return describeFieldChanges(earlierFields, fields).map(
      (change) => `${earlierFields.name}: ${change}`,
    );
  });
  const removedItems = before.filter((item) => !keptItems.has(item));
  const nextOrder = [...keptItems];
  const isReordered = before
    .filter((item) => keptItems.has(item))
    .some((item, index) => item !== nextOrder[index]);
  return [
    ...itemLines,
    ...removedItems.map((item) => `${getFields(item).name}: removed`),
    ...(isReordered ? ['The order changes'] : []),
  ];
}

function listItems(title: string, items: CatalogueItem[]): string[] {
  return items.length > 0 ? [`${title}: ${items.map(({ label }) => label).join(', ')}`] : [];
}

function describeCatalogueChanges(before: CatalogueItem[], after: CatalogueItem[]): string[] {
  const findEarlier = createCounterpartLookup(before);
  const recodedItems = after.filter((item) => (findEarlier(item) ?? item).code !== item.code);
  const toggledItems = after.filter(
    (item) => (findEarlier(item)?.isHidden ?? false) !== item.isHidden,
  );
  return [
    ...describeListChanges({ before, after, findEarlier, getFields: getItemFields }),
    ...recodedItems.map(({ label }) => `${label}: takes the team’s code`),
    ...listItems(
      'Shown',
      toggledItems.filter(({ isHidden }) => !isHidden),
    ),
    ...listItems(
      'Hidden',
      toggledItems.filter(({ isHidden }) => isHidden),
    ),
  ];
}

function getJobFields(settings: Settings): FieldTexts {
  return {
    'On-scene alert': formatAlertInterval(settings),
    'Required timings': formatRequiredTimings(settings),
    'Induction drugs': formatInductionDrugs(settings),
  };
}

/** Lists every difference in the settings that a service setup holds. No section is empty. */
export function describeSettingsChanges(before: Settings, after: Settings): ChangeSection[] {
  return [
    {
      title: 'Drugs and interventions',
      lines: describeCatalogueChanges(getCatalogueItems(before), getCatalogueItems(after)),
    },
    {
      title: 'Note headings',
      lines: describeListChanges({
        before: before.headings,
        after: after.headings,
        findEarlier: (heading) => before.headings.find(({ id }) => id === heading.id),
        getFields: getHeadingFields,
      }),
    },
    {
      title: 'During a job',
      lines: describeFieldChanges(getJobFields(before), getJobFields(after)),
    },
  ].filter(({ lines }) => lines.length > 0);
}
