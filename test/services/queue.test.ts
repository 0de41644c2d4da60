import { describe, expect, it, vi } from 'vitest';
import { createCore } from '@/services/core';
import { nextTurn, startPhone } from '../support/phone';

const job = (name, run, more = {}) => ({
  name,
  lane: 'indexing',
  isWanted: () => true,
  run,
  ...more,
});

function gate() {
  let open;
  return { passed: new Promise((resolve) => (open = resolve)), open };
}

describe('the queue', () => {
  it('resumes after a kill', async () => {
    const phone = await startPhone();
    phone.services.queue.register(job('slow', () => gate().passed));
    await phone.save('A');
    await nextTurn();
    await phone.restart();
    const { core, launch } = await createCore(phone.device);
    const ran = [];
    core.queue.register(job('slow', async ({ title }) => (ran.push(title), 'done')));
    launch();
    await core.settled();
    expect(ran).toEqual(['A']);
    expect(await core.queue.countWaiting('slow')).toBe(0);
  });

  it('backs off while the model is busy', async () => {
    const phone = await startPhone();
    const times = [];
    phone.services.queue.register(
      job('busy', async () => (times.push(phone.device.clock.now()) < 4 ? 'busy' : 'done')),
    );
    await phone.save('A');
    await phone.settle();
    await phone.pass(60_000);
    expect(times.map((time) => time - times[0])).toEqual([0, 2000, 6000, 14_000]);
  });

  it('puts a question before awaited work, and that before indexing', async () => {
    const phone = await startPhone();
    const { queue } = phone.services;
    const ran = [];
    const record = (name) => async () => (ran.push(name), 'done');
    queue.register(job('i', record('indexing')));
    queue.register(job('a', record('awaited'), { lane: 'awaited' }));
    await queue.holdFor(async () => {
      await phone.save('A');
      await phone.save('B');
      await nextTurn();
      ran.push('question');
    });
    await phone.settle();
    expect(ran).toEqual(['question', 'awaited', 'awaited', 'indexing', 'indexing']);
  });

  it('holds indexing until the user has stopped typing', async () => {
    const phone = await startPhone();
    const { queue, activity } = phone.services;
    queue.register(job('i', async () => 'done'));
    activity.noteInput();
    await phone.save('A');
    await phone.pass(900);
    activity.noteInput();
    await phone.pass(900);
    expect(await queue.countWaiting('i')).toBe(1);
    await phone.pass(100);
    await phone.settle();
    expect(await queue.countWaiting('i')).toBe(0);
  });

  it.each([
    ['extractEntities', 'names'],
    ['embed', 'embedding'],
  ])(
    'stops calling %s within a long note when the user taps, and goes on later',
    async (call, kind) => {
      const phone = await startPhone();
      await phone.settle();
      const { queue, activity } = phone.services;
      const { intelligence } = phone.device;
      const original = intelligence[call];
      let calls = 0;
      intelligence[call] = (text) => {
        if (++calls === 1) activity.noteInput();
        return original(text);
      };
      await phone.save(
        Array.from({ length: 120 }, (_, at) => `Day ${at} was spent walking in Lisbon.`).join(' '),
      );
      await vi.waitFor(async () => {
        await phone.pass(1);
        expect(calls).toBeGreaterThan(0);
      }, 20_000);
      await phone.pass(500);
      await queue.drained();
      expect([calls, await queue.countWaiting(kind)]).toEqual([1, 1]);
      await phone.pass(1000);
      await phone.settle();
      expect(calls).toBeGreaterThan(2);
      expect(await queue.countWaiting(kind)).toBe(0);
    },
  );

  it('marks a failure in the file, and Retry runs the job again', async () => {
    const phone = await startPhone();
    const { queue, notes } = phone.services;
    let tries = 0;
    const run = async () => ({ ok: false, reason: 'x', message: `Try ${++tries} failed.` });
    queue.register(job('fails', run, { isWanted: ({ status }) => status === 'processing' }));
    const { id } = await phone.save('A', { fields: { status: 'processing' } });
    await phone.settle();
    expect(phone.outside.read('A.md')).toContain('status: failed\nproblem: Try 1 failed.');
    await notes.retry(id);
    await phone.settle();
    expect((await notes.get(id)).problem).toBe('Try 2 failed.');
  });

  it('leaves nothing of a note deleted while it was being indexed', async () => {
    for (const call of ['embed', 'extractEntities']) {
      const phone = await startPhone();
      const { notes, index } = phone.services;
      const { intelligence } = phone.device;
      const [reached, released, proceed] = [gate(), gate(), intelligence[call]];
      intelligence[call] = async (text) => (reached.open(), await released.passed, proceed(text));
      const { id } = await phone.save('Trip\nMaya flies to Lisbon. [[Other]]');
      await Promise.race([reached.passed, phone.settle()]);
      await notes.remove(id);
      released.open();
      await phone.settle();

      const tables = await index.query(
        "SELECT name FROM pragma_table_list WHERE type IN ('table', 'virtual') AND name NOT LIKE 'sqlite%' AND name != 'meta'",
      );
      expect(tables.length).toBeGreaterThan(5);
      for (const { name } of tables)
        expect(await index.query(`SELECT 1 FROM ${name}`), name).toEqual([]);
    }
  });
});
