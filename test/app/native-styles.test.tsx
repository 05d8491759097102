import { readFileSync } from 'node:fs';

import { fireEvent, screen } from '@testing-library/react-native';
import postcss from 'postcss';
import { Platform, StyleSheet } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import type { ReactTestInstance } from 'react-test-renderer';
import tailwind from 'tailwindcss';

import { createRunningJob } from '@/dev/samples/sample-jobs';
import { FONT_FAMILIES, MIN_TARGET_SIZE, PALETTES } from '@/lib/design/tokens';
import type { Theme } from '@/lib/domain/settings/settings';

import { createFakeServices } from '../fakes/fake-services';
import { launchApp, press } from '../support/app-driver';
import { createStoredServices } from '../support/stored-services';

let css = '';

beforeAll(async () => {
  // NativeWind's preset reads this variable when it loads, as it does under Metro.
  process.env.NATIVEWIND_OS = Platform.OS;
  const config = jest.requireActual('@/tailwind.config').default;
  ({ css } = await postcss([tailwind(config)]).process(readFileSync('global.css', 'utf8'), {
    from: undefined,
  }));
  setupAllComponents();
});

function launchStyledApp(theme: Theme = 'light') {
  const { cssToReactNativeRuntimeOptions } = jest.requireActual('nativewind/dist/metro/common');
  registerCSS(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  const activeJob = createRunningJob(createFakeServices(), { scenario: 'trauma' });
  return launchApp(createStoredServices({ activeJob, settings: { theme } }));
}

function getControlSizes() {
  return screen.getAllByRole(/^(button|tab|radio|switch|checkbox)$/).map(({ props }) => {
    const { minWidth = 0, minHeight = 0 } = StyleSheet.flatten(props.style) ?? {};
    return { label: props.accessibilityLabel, size: Math.min(minWidth, minHeight) };
  });
}

test.each([
  [['Dashboard']],
  [['Job']],
  [['Job', 'Drugs']],
  [['Job', 'Drugs', 'Morphine']],
  [['Job', 'Drugs', 'Morphine', 'Choose time']],
  [['Job', 'Interventions']],
  [['Job', 'Arrest']],
  [['Job', 'Vitals']],
  [['Job', 'Vitals', 'New vitals']],
  [['Job', 'Notes']],
  [['Job', 'Report']],
  [['Job', 'End job']],
  [['Jobs']],
  [['Settings']],
])('every control after pressing %j resolves to at least 64 points', async (names) => {
  await launchStyledApp();
  for (const name of names) await press(name);
  expect(getControlSizes().filter(({ size }) => !(size >= MIN_TARGET_SIZE))).toEqual([]);
});

test.each(['light', 'dark'] as const)('colour tokens resolve in the %s theme', async (theme) => {
  await launchStyledApp(theme);
  expect(screen.getByLabelText(/^Next phase/)).toHaveStyle({
    backgroundColor: PALETTES[theme].primary,
  });
});

/** Returns the colour of the nearest view behind `element` that has one. */
function getBackgroundColor(element: ReactTestInstance | null): unknown {
  if (!element) return undefined;
  const style = typeof element.type === 'string' && StyleSheet.flatten(element.props.style);
  const color = style && style.backgroundColor;
  return color && color !== 'transparent' ? color : getBackgroundColor(element.parent);
}

test('the stopwatch has a dark surface in the light theme', async () => {
  await launchStyledApp('light');
  expect(getBackgroundColor(screen.getByTestId('stopwatch'))).toBe(PALETTES.dark.card);
});

test('a screen’s background follows a change of theme', async () => {
  await launchStyledApp('light');
  await press('Settings');
  await press('Dark');
  expect(getBackgroundColor(screen.getByTestId('screen'))).toBe(PALETTES.dark.background);
});

test('a control’s minimum height class overrides the 64-point minimum', async () => {
  await launchStyledApp();
  await press('Job');
  await press('Drugs');
  await press('Morphine');
  expect(screen.getByLabelText(/^Now/)).toHaveStyle({ minHeight: 80 });
});

test('a held control is scaled through its style, not through a prop', async () => {
  await launchStyledApp();
  const touch = {
    nativeEvent: { touches: [] },
    persist: () => undefined,
    currentTarget: { measure: () => undefined },
  };
  fireEvent(screen.getByLabelText(/^Next phase/), 'responderGrant', touch);
  const { props } = screen.getByLabelText(/^Next phase/);
  expect(StyleSheet.flatten(props.style).transform).toEqual([{ scaleX: 0.97 }, { scaleY: 0.97 }]);
  expect(props.transform).toBeUndefined();
});

test('the stopwatch resolves to bold tabular Inter', async () => {
  await launchStyledApp();
  expect(screen.getByTestId('stopwatch')).toHaveStyle({
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 72,
    lineHeight: 80,
    fontVariant: ['tabular-nums'],
  });
});

test('bold text sets no font weight, which Android would apply to the bold family again', async () => {
  await launchStyledApp();
  expect(StyleSheet.flatten(screen.getByTestId('stopwatch').props.style)).not.toHaveProperty(
    'fontWeight',
  );
});

test('a line height and a letter spacing in pixels override those of the text size', async () => {
  await launchStyledApp();
  await press('Job');
  await press('Arrest');
  expect(screen.getByText('Asystole')).toHaveStyle({
    fontSize: 14,
    lineHeight: 16,
    letterSpacing: -0.2,
  });
});
