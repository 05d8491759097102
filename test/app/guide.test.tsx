import { screen } from '@testing-library/react-native';

import { SETTINGS_PAGES } from '@/app/screens/settings/settings-pages';
import { GUIDE_SECTIONS } from '@/components/features/guide/guide-sections';
import { ARREST_FIGURE_LABELS } from '@/lib/domain/arrest/arrest-times';
import { DERIVED_TIME_LABELS } from '@/lib/domain/time/derived-times';

import { launchApp, press, typeText } from '../support/app-driver';
import { openSettingsPage } from '../support/settings-driver';

const SEARCH_LABEL = 'Search the guide';

describe('the page', () => {
  beforeEach(async () => {
    await launchApp();
    await openSettingsPage('Guide');
  });

  test('lists exactly sixteen sections', () => {
    expect(screen.getAllByTestId('guide-section')).toHaveLength(16);
  });

  test('a press expands a section', async () => {
    await press(/^Data governance/);
    expect(screen.getByText('What is stored')).toBeOnTheScreen();
  });

  test('a second press collapses a section', async () => {
    await press(/^Data governance/);
    await press(/^Data governance/);
    expect(screen.queryByText('What is stored')).not.toBeOnTheScreen();
  });

  test('a search shows only the matching topics', async () => {
    await typeText(SEARCH_LABEL, 'pregnancy');
    expect(screen.getByText('Found in 1 section')).toBeOnTheScreen();
    expect(screen.getByText('Under 16 or pregnant')).toBeOnTheScreen();
    expect(screen.queryByText('Accepted ranges')).not.toBeOnTheScreen();
  });

  test('a match in a different case is highlighted as written', async () => {
    await typeText(SEARCH_LABEL, 'ICLOUD');
    expect(screen.getByTestId('search-match')).toHaveTextContent('iCloud');
  });

  test('a search with no match says what to try', async () => {
    await typeText(SEARCH_LABEL, 'helicopter');
    expect(screen.getByText('Nothing in the guide matches')).toBeOnTheScreen();
  });

  test('Clear search restores every section', async () => {
    await typeText(SEARCH_LABEL, 'helicopter');
    await press('Clear search');
    expect(screen.getAllByTestId('guide-section')).toHaveLength(16);
  });
});

describe('the content', () => {
  const headings = GUIDE_SECTIONS.flatMap(({ title, topics }) => [
    title,
    ...topics.map(({ heading }) => heading),
  ]);

  test('has a heading for every calculated figure', () => {
    const labels = Object.values({ ...DERIVED_TIME_LABELS, ...ARREST_FIGURE_LABELS });
    expect(headings).toEqual(expect.arrayContaining(labels));
  });

  test('has a heading for every other settings page', () => {
    const { guide, ...otherPages } = SETTINGS_PAGES;
    const titles = Object.values(otherPages).map(({ title }) => title);
    expect(headings).toEqual(expect.arrayContaining(titles));
  });
});
