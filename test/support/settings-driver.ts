import { press } from './app-driver';

export async function openSettingsPage(title: string) {
  await press('Settings');
  await press(new RegExp(`^${title},`));
}
