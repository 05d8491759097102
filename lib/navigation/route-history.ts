import type { ParamListBase, TabNavigationState } from '@react-navigation/native';

export type TabState = TabNavigationState<ParamListBase>;

const TAB_NAMES = ['Dashboard', 'Job', 'Jobs', 'Settings'] as const;

export type TabName = (typeof TAB_NAMES)[number];

export function isTabName(name: string | undefined): name is TabName {
  return TAB_NAMES.some((tabName) => tabName === name);
}

export function isInHistory({ history }: TabState, routeKey: string): boolean {
  return history.some(({ key }) => key === routeKey);
}

/** Arriving on a tab closes every sub-screen, so that Back never reopens one that was left. */
export function closeSubScreensOnTab<State extends TabState>(state: State): State {
  const { routes, index, history } = state;
  if (!isTabName(routes[index]?.name)) return state;
  const tabKeys = routes.filter(({ name }) => isTabName(name)).map(({ key }) => key);
  const tabHistory = history
    .filter(({ key }) => tabKeys.includes(key))
    .filter(({ key }, itemIndex, items) => key !== items[itemIndex - 1]?.key);
  return { ...state, history: tabHistory };
}
