interface NavigationHistory {
  routes: readonly { key: string; name: string }[];
  history?: readonly unknown[];
}

const TAB_NAMES = ['Dashboard', 'Job', 'Jobs', 'Settings'] as const;

export type TabName = (typeof TAB_NAMES)[number];

export function isTabName(name: string | undefined): name is TabName {
  return TAB_NAMES.some((tabName) => tabName === name);
}

/** True for a tab, and for a sub-screen that is displayed or that Back will return to. */
export function isRouteOpen(
  { routes, history = [] }: NavigationHistory,
  routeKey: string,
): boolean {
  return (
    isTabName(routes.find(({ key }) => key === routeKey)?.name) ||
    history.some((item) => (item as { key: string }).key === routeKey)
  );
}
