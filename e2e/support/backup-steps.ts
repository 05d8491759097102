import type { AppPage } from './app-page';

export async function readRecoveryKey(app: AppPage) {
  await app.getByTestId('key-group').first().waitFor();
  return (await app.getByTestId('key-group').allTextContents()).join(' ');
}

/** `file` is a path or the file's content. */
export async function pickBackupFile(app: AppPage, file: string | Buffer) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.press(/^Import a backup/),
  ]);
  await chooser.setFiles(
    typeof file === 'string'
      ? file
      : { name: 'a.scenestamp', mimeType: 'application/octet-stream', buffer: file },
  );
}
