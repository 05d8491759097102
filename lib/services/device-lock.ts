export type AuthenticationResult = 'succeeded' | 'failed' | 'noPasscode';

/** The device's own protection: its authentication, and the picture in its app switcher. */
export interface DeviceLock {
  /** Asks for a face, a fingerprint or the passcode. A cancelled prompt has `failed`. */
  authenticate(prompt: string): Promise<AuthenticationResult>;
  setHiddenInAppSwitcher(isHidden: boolean): Promise<void>;
}
