import { readFile } from 'node:fs/promises';

import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';

import { SHEET_ANIMATION_MS } from '@/lib/design/tokens';

import { waitForStableFrames } from './animations';
import type { DeviceOptions } from './devices';

type Name = string | RegExp;

const PRESS_DEBOUNCE_MS = 600;
// One `getByRole` per role would compute every element's role five times for each press.
const CONTROL_SELECTOR =
  ':is([role=button], [role=tab], [role=radio], [role=switch], [role=checkbox])' +
  ':not([aria-hidden=true], [aria-hidden=true] *)';

/** Drives the preview as a user does. The browser's clock runs, and jumps when told to. */
export class AppPage {
  constructor(readonly page: Page) {}

  async launch({ fontScale, navigationBar }: DeviceOptions) {
    await this.page.clock.install({ time: parseTime('10:00:00') });
    await this.page.goto(`/?fontScale=${fontScale}&navigationBar=${navigationBar}`);
    await expect(this.getControl('Start Job')).toBeVisible();
  }

  /** Holds the date at `HH:mm:ss` on 10 January 2027, or at an ISO time. Timers keep running. */
  async setClock(time: string) {
    await this.page.clock.setFixedTime(parseTime(time));
  }

  /** Finds a control that the user can reach now, by its screen-reader label. */
  getControl(name: Name, scope: Locator = this.page.getByTestId('app')) {
    return scope
      .getByLabel(name, { exact: true })
      .and(this.page.locator(CONTROL_SELECTOR))
      .filter({ visible: true });
  }

  getField(label: Name) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  getText(text: Name) {
    return this.page.getByTestId('app').getByText(text, { exact: true }).filter({ visible: true });
  }

  getByTestId(testId: string) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  /** Presses each control in turn, skipping the debounce after each. */
  async press(...names: Name[]) {
    for (const name of names) {
      // A sheet can start to slide between the two halves of a click, which then misses.
      if ((await this.page.locator('[role="dialog"]').count()) > 0) await this.waitForAnimations();
      await this.getControl(name).click();
      await this.skipDebounce();
    }
  }

  async longPress(name: Name) {
    await this.getControl(name).click({ delay: 900 });
    await this.skipDebounce();
  }

  async skipDebounce() {
    await this.page.clock.fastForward(PRESS_DEBOUNCE_MS);
  }

  async waitForAnimations() {
    while ((await this.page.evaluate(waitForStableFrames)) === 'animating')
      await this.advanceAnimation();
  }

  /** Runs the clock through a sheet's animation, whose frames are costly to draw without a GPU. */
  protected async advanceAnimation() {
    await this.page.clock.runFor(SHEET_ANIMATION_MS);
  }

  async pickTime(timeOfDay: string) {
    await this.getField('Hour and minute').fill(timeOfDay);
  }

  async endJob(outcome: 'Hospital handover' | 'Stand down' | 'Life extinct') {
    await this.press('Job', 'End job', outcome, /^End job( anyway)?$/);
  }

  /** Opens the dev panel, presses each control in it, and closes it. */
  async pressDevControls(...names: Name[]) {
    await this.page.getByTestId('dev-handle').click();
    for (const name of names) {
      await this.getControl(name, this.page.getByTestId('dev-panel')).click();
      await expect(this.page.getByText(/^Working: /)).toBeHidden({ timeout: 240_000 });
      await this.skipDebounce();
    }
    await this.page.getByRole('button', { name: 'Close developer tools' }).click();
  }

  /** Presses `name`, and returns the file that the preview's share sheet saved. */
  async pressAndGetSharedFile(name: Name) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.press(name)]);
    return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }
}

function parseTime(time: string) {
  return new Date(time.includes('T') ? time : `2027-01-10T${time}Z`);
}

/** Every test also fails on a console error or warning. */
export const test = baseTest.extend<{ app: AppPage } & DeviceOptions>({
  fontScale: [1, { option: true }],
  navigationBar: ['gestures', { option: true }],
  app: async ({ page, fontScale, navigationBar }, provideFixture) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    const app = new AppPage(page);
    await app.launch({ fontScale, navigationBar });
    await provideFixture(app);
    expect(problems).toEqual([]);
  },
});

export { expect };
