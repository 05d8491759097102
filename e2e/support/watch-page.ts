import type { AppPage } from './app-page';

type Name = string | RegExp;

/** Drives the simulated watch in the dev panel. */
export class WatchPage {
  constructor(readonly app: AppPage) {}

  get display() {
    return this.app.page.getByTestId('watch');
  }

  getText(text: Name) {
    return this.display.getByText(text, { exact: true }).first();
  }

  async openPanel() {
    await this.app.page.getByTestId('dev-handle').click();
  }

  async closePanel() {
    await this.press('Close developer tools');
  }

  /** Presses each control of the watch or the panel in turn. */
  async press(...names: Name[]) {
    for (const name of names) {
      await this.app.getControl(name, this.app.page.getByTestId('dev-panel')).click();
      await this.app.skipDebounce();
    }
  }

  /** Scrolls the page of the watch that has the control `name` into the display. */
  async showPageOf(name: Name) {
    await this.app
      .getControl(name, this.display)
      .evaluate((control) => control.parentElement?.scrollIntoView({ block: 'nearest' }));
  }
}
