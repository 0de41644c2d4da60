import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Authentication } from '@/types/lock';
import { fail, succeed, type Result } from '@/types/result';
import type { Core } from '../core';
import { onComingToFront, onLeavingFront } from '../lifecycle';

const GRACE_MS = 60_000;
const PASSED = succeed(undefined);

const WORDS: Record<Exclude<Authentication, 'passed'>, string> = {
  failed: 'The phone could not confirm that it is you. Try again.',
  lockedOut: 'Too many tries. Unlock the phone with its passcode, then try again.',
  noPasscode: 'This phone has no passcode. Set one in the phone’s Settings first.',
  cannotAsk: 'Starkept is locked. Open it and unlock it, then ask again.',
};

export type Lock = ReturnType<typeof createLock>;

export function createLock({ device: { guard, lifecycle }, settings, inBackground }: Core) {
  const enabled = settings.define('lockEnabled', z.boolean(), false);
  const state = createStore(() => ({ isOn: enabled.getState(), isLocked: enabled.getState() }));
  let leftAt: number | null = null;

  function lockIfLongAway() {
    const isLongAway = leftAt !== null && guard.uptime() - leftAt >= GRACE_MS;
    if (isLongAway && enabled.getState()) state.setState({ isLocked: true });
  }

  onLeavingFront(lifecycle, () => (leftAt = guard.uptime()));
  onComingToFront(lifecycle, () => {
    lockIfLongAway();
    leftAt = null;
  });
  enabled.subscribe((isOn) => {
    state.setState({ isOn, isLocked: false });
    inBackground(guard.hideFromAppSwitcher(isOn));
  });
  inBackground(guard.hideFromAppSwitcher(enabled.getState()));

  let openPrompt: Promise<Authentication> | null = null;
  const prompt = (reason: string) =>
    (openPrompt ??= guard.authenticate(reason).finally(() => (openPrompt = null)));

  /** Removing the phone's passcode takes the passcode, and must not shut the owner out for good. */
  const admit = (outcome: Authentication) =>
    outcome === 'passed' || outcome === 'noPasscode' ? PASSED : fail(outcome, WORDS[outcome]);

  return {
    state,

    async unlock(): Promise<Result<void>> {
      const result = admit(await prompt('Unlock Starkept'));
      if (!result.ok) return result;
      // Android's passcode screen is another activity, so typing there counts as time away.
      if (leftAt !== null) leftAt = guard.uptime();
      state.setState({ isLocked: false });
      return result;
    },

    async turn(isOn: boolean): Promise<Result<void>> {
      const outcome = await prompt(`Turn the lock ${isOn ? 'on' : 'off'}`);
      const result =
        isOn && outcome === 'noPasscode' ? fail(outcome, WORDS[outcome]) : admit(outcome);
      if (result.ok) await enabled.set(isOn);
      return result;
    },

    /** For a request from outside the app. Where no prompt can show, a fresh unlock stands for it. */
    async authorizeReading(): Promise<Result<void>> {
      if (!enabled.getState()) return PASSED;
      const outcome = await prompt('Read your notes');
      lockIfLongAway();
      return outcome === 'cannotAsk' && !state.getState().isLocked ? PASSED : admit(outcome);
    },
  };
}
