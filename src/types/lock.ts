export type Authentication = 'passed' | 'failed' | 'lockedOut' | 'noPasscode' | 'cannotAsk';

export interface LockDevice {
  guard: {
    /** Biometrics, with the phone's passcode as fallback. */
    authenticate(reason: string): Promise<Authentication>;
    /** Milliseconds that go on during sleep, and that setting the date does not change. */
    uptime(): number;
    hideFromAppSwitcher(isHidden: boolean): Promise<void>;
  };
}
