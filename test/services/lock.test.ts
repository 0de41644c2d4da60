import { describe, expect, it } from 'vitest';
import { must, startPhone } from '../support/phone';

async function startWithLock() {
  const phone = await startPhone();
  must(await phone.services.lock.turn(true));
  return Object.assign(phone, {
    isLocked: () => phone.services.lock.state.getState().isLocked,
    answer: (outcome) => phone.device.guard.biometrics.setState({ outcome }),
  });
}

describe('the lock', () => {
  it.each([
    [59_000, false],
    [60_000, true],
  ])('after %i ms away, with the clock set back, is locked: %s', async (ms, isLocked) => {
    const phone = await startWithLock();
    await phone.leaveApp();
    await phone.pass(ms);
    phone.device.clock.set(phone.device.clock.now() - ms);
    await phone.returnToApp();
    expect(phone.isLocked()).toBe(isLocked);
  });

  it('is locked at launch, hidden from the switcher, and opens only to the owner', async () => {
    const phone = await startWithLock();
    phone.answer('failed');
    await phone.restart();
    expect(phone.device.guard.seen.getState().isHiddenFromSwitcher).toBe(true);
    await phone.services.lock.unlock();
    await phone.returnToApp();
    expect(phone.isLocked()).toBe(true);
    phone.answer('passed');
    await phone.services.lock.unlock();
    expect(phone.isLocked()).toBe(false);
  });

  it('needs authentication to go off, and a passcode to go on', async () => {
    const phone = await startWithLock();
    const { lock } = phone.services;
    phone.answer('failed');
    await lock.turn(false);
    expect(lock.state.getState().isOn).toBe(true);
    phone.answer('noPasscode');
    must(await lock.turn(false));
    expect((await lock.turn(true)).message).toContain('no passcode');
  });

  it('lets an outside request read only after authentication or a fresh unlock', async () => {
    const phone = await startWithLock();
    const { lock } = phone.services;
    await phone.leaveApp();
    phone.answer('failed');
    expect((await lock.authorizeReading()).ok).toBe(false);
    phone.answer('cannotAsk');
    expect((await lock.authorizeReading()).ok).toBe(true);
    await phone.pass(60_000);
    expect((await lock.authorizeReading()).message).toContain('Starkept is locked');
  });
});
