import { describe, expect, it } from 'vitest';
import { nextTurn, startPhone } from '../../support/phone';

const OLD = 'Plan\nold text';

async function typeAndLeave({ notes, openDraft }, id, text) {
  const draft = openDraft(id && (await notes.get(id)));
  draft.setText(text);
  return draft.close();
}

/** What each does, and the notes other than the linking one that it leaves. */
const OPERATIONS = {
  create: [(services) => typeAndLeave(services, null, 'Fresh\nnew text'), ['Fresh\nnew text', OLD]],
  edit: [(services) => typeAndLeave(services, 'plan', 'Plan\nnew text'), ['Plan\nnew text']],
  rename: [(services) => typeAndLeave(services, 'plan', 'Trip\nnew text'), ['Trip\nnew text']],
  delete: [({ notes }) => notes.remove('plan'), []],
  move: [
    ({ folder }) => folder.changeLocation({ handle: 'v', name: 'v' }, { bringNotes: true }),
    [OLD],
  ],
};

const hang = () => new Promise(() => {});

const MISHAPS = {
  fails: () => Promise.reject(new Error('I/O error')),
  'is killed': (phone) => (phone.kill(), hang()),
};

async function interruptAt(stepNumber, mishap, operate) {
  const phone = await startPhone();
  await phone.save(OLD, { id: 'plan' });
  await phone.save('Linker\n[[Plan]]', { id: 'linker' });
  await phone.settle();
  // The queue's steps are not the operation's.
  void phone.services.queue.holdFor(hang);
  let steps = 0;
  let step = null;
  let result;
  phone.around = (met, proceed) =>
    steps++ === stepNumber ? ((step = met), mishap(phone)) : proceed();
  operate(phone.services).then(
    (value) => (result = value),
    // Only reading the note to open it may throw.
    () => expect(stepNumber).toBe(0),
  );
  await nextTurn();
  await phone.restart();
  return { phone, step, result };
}

describe.each(Object.entries(OPERATIONS))('%s', (name, [operate, after]) => {
  it.each(Object.entries(MISHAPS))('leaves old or new text when any step %s', async (_, mishap) => {
    for (let stepNumber = 0; ; stepNumber++) {
      const { phone, step, result } = await interruptAt(stepNumber, mishap, operate);
      const { notes, links } = phone.services;
      const where = `step ${stepNumber}: ${step?.name} ${step?.args[0]}`;
      const listed = await phone.listNotes();
      const others = await Promise.all(
        listed.filter(({ id }) => id !== 'linker').map(({ id }) => notes.get(id)),
      );

      const allowed = result?.ok ? [after] : [after, [OLD]];
      expect(allowed, where).toContainEqual(others.map(({ body }) => body).sort());
      expect(
        listed.filter(({ status }) => status !== 'ready'),
        where,
      ).toEqual([]);
      const files = phone.outside.paths().filter((path) => !path.startsWith('.trash/'));
      expect(listed.map(({ path }) => path).sort(), where).toEqual(files);
      expect(await notes.search('text', { limit: 9 }), where).toHaveLength(others.length);
      if (others.length > 0) expect(await links.incoming('plan'), where).toHaveLength(1);

      if (!step) return expect(stepNumber).toBeGreaterThan(8);
    }
  });
});

it('finds a note at every step of saving it', async () => {
  const phone = await startPhone();
  const { notes } = phone.services;
  await phone.save(OLD, { id: 'plan' });
  await phone.settle();
  const seen = new Set();
  phone.around = async ({ args: [statement] }, proceed) => {
    const result = await proceed();
    if (/^(INSERT|DELETE)/.test(statement)) seen.add((await notes.get('plan'))?.body);
    return result;
  };
  await notes.update('plan', () => ({ body: 'Plan\nnew text' }));
  expect([...seen]).toEqual([OLD, 'Plan\nnew text']);
});
