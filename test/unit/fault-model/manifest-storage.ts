import type { KeyValueStorage } from '@/lib/storage/key-value-storage';

import type { CallOutcome, CallQueue } from './call-queue';

const INLINE_VALUE_THRESHOLD = 1024;

/** What AsyncStorage keeps on an iPhone. Null in the manifest means that the value is in a file. */
export interface Disk {
  manifest: Map<string, string | null>;
  files: Map<string, string>;
}

/** The behaviours that patches/ adds to AsyncStorage's native code. */
export interface Patches {
  keepsManifestDirty: boolean;
  deletesFilesAfterManifest: boolean;
  keepsKeyOnReadError: boolean;
  keepsDataOnOpenError: boolean;
}

export function readDisk({ manifest, files }: Disk) {
  const values = new Map<string, string>();
  for (const [key, inlineValue] of manifest) {
    const value = inlineValue ?? files.get(key);
    if (value !== undefined) values.set(key, value);
  }
  return values;
}

export function createDisk(values: Map<string, string>): Disk {
  const disk: Disk = { manifest: new Map(), files: new Map() };
  for (const [key, value] of values) {
    const isInline = value.length <= INLINE_VALUE_THRESHOLD;
    disk.manifest.set(key, isInline ? value : null);
    if (!isInline) disk.files.set(key, value);
  }
  return disk;
}

/**
 * One launch of AsyncStorage 2.2.0: iOS's manifest and value files, and Android's handling of a
 * failed open. `fail` fails a call's first disk operation, and `failAfterApplying` its manifest write.
 */
export function createManifestStorage(
  disk: Disk,
  queue: CallQueue,
  patches: Patches,
): KeyValueStorage {
  const manifest = new Map(disk.manifest);
  let isManifestDirty = false;
  let isOpen = false;

  function openDatabase(outcome: CallOutcome) {
    if (isOpen) return;
    if (outcome === 'fail') {
      if (patches.keepsDataOnOpenError) throw new Error('Injected open failure');
      [manifest, disk.manifest, disk.files].forEach((map) => map.clear());
    }
    isOpen = true;
  }

  function replaceFile(key: string) {
    if (!patches.deletesFilesAfterManifest) disk.files.delete(key);
  }

  function writeManifest(hasChanged: boolean, outcome: CallOutcome) {
    isManifestDirty = hasChanged || (isManifestDirty && patches.keepsManifestDirty);
    if (!isManifestDirty) return;
    if (outcome !== 'succeed') throw new Error('Injected manifest write failure');
    disk.manifest = new Map(manifest);
    isManifestDirty = false;
    for (const key of disk.files.keys()) if (manifest.get(key) !== null) disk.files.delete(key);
  }

  function getItem(key: string, outcome: CallOutcome) {
    const inlineValue = manifest.get(key);
    if (inlineValue !== null) return inlineValue ?? null;
    if (outcome === 'succeed') return disk.files.get(key) ?? null;
    if (!patches.keepsKeyOnReadError) manifest.delete(key);
    throw new Error('Injected file read failure');
  }

  function setItem(key: string, value: string, outcome: CallOutcome) {
    if (value.length <= INLINE_VALUE_THRESHOLD) {
      replaceFile(key);
      manifest.set(key, value);
      return writeManifest(true, outcome);
    }
    if (outcome === 'fail') throw new Error('Injected file write failure');
    disk.files.set(key, value);
    const hasChanged = manifest.get(key) !== null;
    manifest.set(key, null);
    writeManifest(hasChanged, outcome);
    if (outcome !== 'succeed') throw new Error('Injected failure after the write');
  }

  function removeItem(key: string, outcome: CallOutcome) {
    replaceFile(key);
    writeManifest(manifest.delete(key), outcome);
  }

  function enqueueCall<T>(run: (outcome: CallOutcome) => T) {
    return queue.enqueueWithOutcome((outcome) => {
      openDatabase(outcome);
      return run(outcome);
    });
  }

  return {
    getItem: (key) => enqueueCall((outcome) => getItem(key, outcome)),
    setItem: (key, value) => enqueueCall((outcome) => setItem(key, value, outcome)),
    getAllKeys: () => enqueueCall(() => [...manifest.keys()]),
    // One call per key, because the app must not rely on a multi-key operation being atomic.
    async multiRemove(keys) {
      for (const key of keys) await enqueueCall((outcome) => removeItem(key, outcome));
    },
  };
}
