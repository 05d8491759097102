import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { usePreloadCount } from '@/hooks/use-preload-count';

import { LazyMount } from './LazyMount';
import { VisibilityScope } from './VisibilityScope';

interface PaneProps<Name> {
  name: Name;
  isShown: boolean;
  isPreloaded: boolean;
  renderPane: (name: Name) => ReactNode;
}

interface PaneStackProps<Name> extends Pick<PaneProps<Name>, 'renderPane'> {
  names: readonly Name[];
  shownName: Name;
  /** These mount in the background, in order, so that a first visit costs no render either. */
  preloadNames?: readonly Name[];
}

function Pane<Name>({ name, isShown, isPreloaded, renderPane }: PaneProps<Name>): ReactElement {
  return (
    <View
      testID="pane"
      collapsable={false}
      aria-hidden={!isShown}
      pointerEvents={isShown ? 'auto' : 'none'}
      className={`absolute inset-0 ${isShown ? 'opacity-100' : 'opacity-0'}`}
    >
      <VisibilityScope isShown={isShown}>
        <LazyMount isPreloaded={isPreloaded}>{renderPane(name)}</LazyMount>
      </VisibilityScope>
    </View>
  );
}

/** Shows one pane. A hidden pane keeps its layout and scroll position, so returning costs no render. */
export function PaneStack<Name extends string>({
  names,
  shownName,
  preloadNames = [],
  renderPane,
}: PaneStackProps<Name>): ReactElement {
  const preloadedNames = preloadNames.slice(0, usePreloadCount(preloadNames.length));
  return (
    <View className="flex-1">
      {names.map((name) => (
        <Pane
          key={name}
          name={name}
          isShown={name === shownName}
          isPreloaded={preloadedNames.includes(name)}
          renderPane={renderPane}
        />
      ))}
    </View>
  );
}
