import { z } from 'zod';
import type { SpeechCheck } from '@/types/listen';
import { fail, succeed, type Result } from '@/types/result';
import { createEmitter } from '@/types/signal';
import type { Core } from '../core';
import { onComingToFront, within } from '../lifecycle';

const CHECK_PATIENCE_MS = 5000;
const DOWNLOAD_CHECK_MS = 15_000;
const DOWNLOAD_CHECKS = 40;

const DENIED = {
  microphone: fail(
    'denied',
    'Starkept may not use the microphone. Allow it in the phone’s settings.',
  ),
  speech: fail('denied', 'Starkept may not recognise speech. Allow it in the phone’s settings.'),
};

export type Speech = ReturnType<typeof createSpeech>;

/** The speech language, and whether this phone can recognise it with no server. */
export function createSpeech({ device, settings, queue, afterLaunch, inBackground }: Core) {
  const { recogniser, permissions, lifecycle, clock } = device;
  const language = settings.define('speechLanguage', z.string().min(2), device.locale().language);
  /** Fires when a language or a permission may have arrived. */
  const changed = createEmitter();
  onComingToFront(lifecycle, changed.emit);

  /** Asks for a permission that was skipped, if the user is there to answer. */
  async function allow(name: keyof typeof DENIED): Promise<Result<void, 'denied'>> {
    const before = await permissions.check(name);
    const mayAsk = before !== 'granted' && lifecycle.getState().inFront;
    const state = mayAsk ? await permissions.request(name) : before;
    if (state !== before) changed.emit();
    return state === 'granted' ? succeed(undefined) : DENIED[name];
  }

  const stateOf = (tag: string) =>
    within(clock, CHECK_PATIENCE_MS, recogniser.checkLanguage(tag)).catch(() => null);

  /** A phone set to English in Germany has a locale that no recogniser knows. */
  async function adoptNearestLanguage() {
    const wanted = language.getState();
    if ((await stateOf(wanted)) !== 'unsupported') return;
    const [base, ...rest] = wanted.split('-');
    const kin = (await recogniser.listLanguages()).filter(
      ({ tag }) => tag.replace(/^cmn/, 'zh').split('-')[0] === base,
    );
    const nearest =
      kin.find(({ tag }) => tag.endsWith(`-${rest.at(-1)}`)) ??
      kin.find(({ isInstalled }) => isInstalled) ??
      kin[0];
    if (nearest && language.getState() === wanted) await language.set(nearest.tag);
  }

  afterLaunch(adoptNearestLanguage);
  // A wipe puts the phone's own locale back.
  language.subscribe(() => inBackground(adoptNearestLanguage()));

  async function check(tag = language.getState()): Promise<SpeechCheck> {
    // The recogniser wants the microphone's permission even to read a file.
    for (const name of ['microphone', 'speech'] as const) {
      const allowed = await allow(name);
      if (!allowed.ok) return allowed;
    }
    return checkLanguage(tag);
  }

  async function checkLanguage(tag: string): Promise<SpeechCheck> {
    const state = await stateOf(tag);
    if (state === 'installed') return succeed(undefined);
    const name = recogniser.nameLanguage(tag);
    const canDownload = state !== 'unsupported';
    const message = canDownload
      ? `${name} is not on this phone yet. Download it to turn speech into text.`
      : `This phone cannot recognise ${name} by itself. Choose another speech language.`;
    return { ...fail('language', message), canDownload };
  }

  /** As `check`, but it asks the user nothing. */
  async function peek(tag: string): Promise<SpeechCheck> {
    for (const name of ['microphone', 'speech'] as const) {
      if ((await permissions.check(name)) === 'denied') return DENIED[name];
    }
    return checkLanguage(tag);
  }

  /** As `check`, for work that the user did not just start: a refusal is not asked about again. */
  async function checkUnasked(tag: string) {
    const seen = await peek(tag);
    return seen.ok ? check(tag) : seen;
  }

  function onArrival() {
    changed.emit();
    queue.wake();
  }

  /** Android does not say when a download that it has only scheduled is done. */
  function awaitArrival(tag: string, checksLeft: number) {
    clock.after(DOWNLOAD_CHECK_MS, async () => {
      if ((await stateOf(tag)) === 'installed') onArrival();
      else if (checksLeft > 1) awaitArrival(tag, checksLeft - 1);
    });
  }

  /** Gives the words that say how it went. */
  async function download(tag: string): Promise<Result<string>> {
    const name = recogniser.nameLanguage(tag);
    const outcome = await recogniser.downloadLanguage(tag);
    if (outcome === 'installed') onArrival();
    if (outcome === 'started') awaitArrival(tag, DOWNLOAD_CHECKS);
    const words = {
      installed: `${name} is ready.`,
      started: `${name} is downloading.`,
      manual: `In the phone’s Settings, open General, then Keyboard. Add a keyboard for ${name}, and turn on Dictation.`,
      failed: `${name} could not be downloaded. Check the connection and try again.`,
    }[outcome];
    return outcome === 'failed' || outcome === 'manual' ? fail(outcome, words) : succeed(words);
  }

  /** Those on the phone first, then by name. */
  async function listLanguages() {
    return (await recogniser.listLanguages())
      .map((known) => ({ ...known, name: recogniser.nameLanguage(known.tag) }))
      .sort(
        (a, b) => Number(b.isInstalled) - Number(a.isInstalled) || a.name.localeCompare(b.name),
      );
  }

  return { language, changed, allow, check, checkUnasked, peek, download, listLanguages };
}
