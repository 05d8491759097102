import { READING_FIELDS, type ReadingField } from '@/lib/domain/vitals/readings';
import { isPupilField } from '@/lib/domain/vitals/vitals';

const COLUMN_COUNT = 3;
const FIRST_PAGE_FIELD_COUNT = 8;

export const FIRST_PAGE_FIELDS = READING_FIELDS.slice(0, FIRST_PAGE_FIELD_COUNT);
export const SECOND_PAGE_FIELDS = READING_FIELDS.slice(FIRST_PAGE_FIELD_COUNT);

/** A phone shows the readings on two pages, and a tablet shows them all. */
export type ReadingPage = 'first' | 'second' | 'all';

/** Null keeps the columns of a short row aligned. */
export type PageTile = ReadingField | 'pageToggle' | null;

/** Each pupil has a row of its own, which it shares with its two reactions. */
function arrangeRows(tiles: Exclude<PageTile, null>[]): PageTile[][] {
  const gridTiles = tiles.filter((tile) => !isPupilField(tile));
  const gridRows = Array.from({ length: Math.ceil(gridTiles.length / COLUMN_COUNT) }, (_, row) =>
    Array.from(
      { length: COLUMN_COUNT },
      (_, column) => gridTiles[row * COLUMN_COUNT + column] ?? null,
    ),
  );
  return [...gridRows, ...tiles.filter(isPupilField).map((field) => [field])];
}

export const PAGE_ROWS: Record<ReadingPage, PageTile[][]> = {
  first: arrangeRows([...FIRST_PAGE_FIELDS, 'pageToggle']),
  second: arrangeRows([...SECOND_PAGE_FIELDS, 'pageToggle']),
  all: arrangeRows(READING_FIELDS),
};

export function getPhonePage(field: ReadingField): ReadingPage {
  return FIRST_PAGE_FIELDS.includes(field) ? 'first' : 'second';
}
