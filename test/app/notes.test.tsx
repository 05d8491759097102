import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { DEFAULT_SETTINGS, type Settings } from '@/lib/domain/settings/settings';

import {
  getSharedText,
  openPane,
  press,
  relaunchApp,
  startJob,
  typeText,
} from '../support/app-driver';
import { createStoredServices } from '../support/stored-services';

const HEADING = 'Mechanism or complaint';

async function openNotesPane(settings?: Partial<Settings>) {
  const services = await startJob(createStoredServices({ settings }));
  await openPane('Notes');
  return services;
}

test('a note survives a kill while its field has focus', async () => {
  const services = await openNotesPane();
  await typeText(HEADING, 'Fall from ladder');
  await relaunchApp(services);
  await openPane('Notes');
  expect(screen.getByLabelText(HEADING)).toHaveDisplayValue('Fall from ladder');
});

test('Handover opens the ATMIST preview with the note in its section', async () => {
  const services = await openNotesPane();
  await typeText(HEADING, 'Fall from ladder');
  await press('Handover');
  expect(await getSharedText(services)).toContain('M - MECHANISM\nFall from ladder');
});

test('the focused field says "Saved" once the write has succeeded', async () => {
  await openNotesPane();
  fireEvent(screen.getByLabelText(HEADING), 'focus');
  await typeText(HEADING, 'Fall');
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('a failed write keeps the text and does not say "Saved"', async () => {
  const { storage } = await openNotesPane();
  storage.shouldFail = (operation) => operation === 'write';
  fireEvent(screen.getByLabelText(HEADING), 'focus');
  await typeText(HEADING, 'Fall');
  expect(screen.getByLabelText(HEADING)).toHaveDisplayValue('Fall');
  expect(screen.queryByText('Saved')).toBeNull();
});

test('Done dismisses the keyboard', async () => {
  await openNotesPane();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  fireEvent(screen.getByLabelText(HEADING), 'focus');
  await press('Done');
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test.each(['x', '𝒳'])('a note holds 10,000 of the character %s', async (character) => {
  await openNotesPane();
  await typeText(HEADING, character.repeat(10_000));
  expect(screen.getByText('0 characters left')).toBeOnTheScreen();
});

test('an edit past 10,000 characters is refused whole, with the reason', async () => {
  await openNotesPane();
  await typeText(HEADING, 'Fall');
  await typeText(HEADING, 'x'.repeat(10_001));
  expect(screen.getByLabelText(HEADING)).toHaveDisplayValue('Fall');
  expect(screen.getAllByText(/holds 10,000 characters, and that would be 1 over/)).not.toEqual([]);
});

test('a required heading is marked', async () => {
  const headings = DEFAULT_SETTINGS.headings.map((heading) => ({
    ...heading,
    isRequired: heading.title === HEADING,
  }));
  await openNotesPane({ headings });
  expect(screen.getByText('Required')).toBeOnTheScreen();
  expect(screen.getByLabelText(`${HEADING}, required`)).toBeOnTheScreen();
});

test('the pane warns against recording identifiers', async () => {
  await openNotesPane();
  expect(screen.getByText('Do not record names or other identifiers.')).toBeOnTheScreen();
});

test('with no headings, the pane offers to add them and keeps Handover', async () => {
  await openNotesPane({ headings: [] });
  expect(screen.getByLabelText('Add headings')).toBeOnTheScreen();
  expect(screen.getByLabelText('Handover')).toBeOnTheScreen();
});
