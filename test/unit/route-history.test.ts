import { closeSubScreensOnTab, type TabState } from '@/lib/navigation/route-history';

function getHistoryAfter(...visitedNames: string[]) {
  const names = ['Dashboard', 'Jobs', 'Report', 'CompletedJob'];
  const state = {
    routes: names.map((name) => ({ name, key: name })),
    index: names.indexOf(visitedNames.at(-1)!),
    history: visitedNames.map((key) => ({ type: 'route', key })),
  } as TabState;
  return closeSubScreensOnTab(state).history.map(({ key }) => key);
}

test('a sub-screen keeps every step that led to it', () => {
  const steps = ['Jobs', 'Report', 'CompletedJob', 'Report'];
  expect(getHistoryAfter(...steps)).toEqual(steps);
});

test('arriving on a tab drops the sub-screens that were left', () => {
  expect(getHistoryAfter('Jobs', 'Report', 'Dashboard')).toEqual(['Jobs', 'Dashboard']);
});

test('arriving on the tab that opened the sub-screens lists that tab once', () => {
  expect(getHistoryAfter('Jobs', 'Report', 'Jobs')).toEqual(['Jobs']);
});
