import { TextInput } from 'react-native';

import { applyFontScale } from './browser-font-scale';

const PHONE_LAYOUT_CSS = `
  /* A multi-line field grows with its text. */
  textarea { field-sizing: content; }
  /* A focused field has a caret and no focus ring. */
  input:focus, textarea:focus { outline: none; }
  /* Tailwind's browser reset would override placeholderTextColor. */
  ::placeholder, :placeholder-shown { color: var(--placeholderTextColor) !important; }
  /* A hidden screen keeps its layout. Otherwise FlashList measures its rows as 0 high. */
  div[style*="display: none"] { display: flex !important; visibility: hidden; }
`;

function resetClippedScroll({ target }: Event): void {
  if (!(target instanceof HTMLDivElement)) return;
  const { overflowX, overflowY } = getComputedStyle(target);
  if (overflowX === 'hidden' && overflowY === 'hidden') target.scrollTop = 0;
}

function revealEditedNote({ target }: Event): void {
  if (target instanceof HTMLTextAreaElement)
    requestAnimationFrame(() => target.scrollIntoView({ block: 'nearest' }));
}

/** Makes the browser behave as a phone does where the app's libraries depend on it. */
export function patchBrowser(): void {
  // react-native-web lacks this, and a browser has no keyboard that could cover a field.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  // A browser scrolls a clipped view to reveal a focused field, which displaces a sliding sheet.
  document.addEventListener('scroll', resetClippedScroll, { capture: true });
  // KeyboardAwareScrollView follows the caret back after a refused paste, but not in a browser.
  document.addEventListener('input', revealEditedNote);
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: PHONE_LAYOUT_CSS }),
  );
  const fontScale = Number(new URLSearchParams(location.search).get('fontScale'));
  if (fontScale > 1) applyFontScale(fontScale);
}
