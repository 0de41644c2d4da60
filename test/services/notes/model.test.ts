import fc from 'fast-check';
import { expect, it } from 'vitest';
import { must, startPhone } from '../../support/phone';

// The model is a list of texts, each with a mark of its own; the app must hold exactly those.
const title = fc.constantFrom('Plan', 'plan', 'Q1>Q2', 'Q1?Q2', '東京', 'Trip');
const place = fc.constantFrom('Plan.md', 'Trip.md', 'a/Plan.md', 'a/b/x.md', 'x.md', 'Plan 2.md');

const step = fc.record({
  action: fc.constantFrom(
    ...['create', 'create', 'edit', 'delete', 'undo', 'crossedEdit'],
    ...['addOutside', 'editOutside', 'moveOutside', 'swapOutside', 'copyOutside', 'deleteOutside'],
    ...['foreground', 'restart', 'loseIndex'],
  ),
  which: fc.nat(20),
  title,
  place,
});

const bodyOf = (text) => text.replace(/^---\n[^]*?\n---\n/, '');

async function play(steps) {
  const phone = await startPhone();
  const { outside } = phone;
  const model = [];
  const replace = (old, ...bodies) => model.splice(model.indexOf(old), 1, ...bodies);
  const files = () => outside.paths().filter((path) => !path.startsWith('.trash/'));

  async function readable() {
    const listed = (await phone.listNotes()).filter(({ fault }) => fault !== 'missing');
    return Promise.all(listed.map(({ id }) => phone.services.notes.get(id)));
  }

  async function agree() {
    await phone.returnToApp();
    expect(phone.services.folder.state.getState().problem).toBeNull();
    const notes = await readable();
    expect(notes.map(({ body }) => body).sort()).toEqual([...model].sort());
    expect(notes.map(({ path }) => path).sort()).toEqual(files());
    for (const { path, body, id } of notes) {
      expect(bodyOf(outside.read(path))).toBe(body);
      const hits = await phone.services.notes.search(body.split('\n')[1], { limit: 99 });
      expect(hits.map(({ note }) => note.id)).toContain(id);
    }
    // No note is missing while a file still carries its id.
    const missing = (await phone.listNotes()).filter(({ fault }) => fault);
    expect(missing.filter(({ id }) => notes.some(({ fields }) => fields.id === id))).toEqual([]);
  }

  for (const [number, { action, which, title, place }] of steps.entries()) {
    await phone.pass(1500);
    const body = `${title}\nmark${number}x`;
    const path = files()[which % files().length];
    const old = path && bodyOf(outside.read(path));
    const editOutside = (to) => outside.write(path, outside.read(path).replace(old, to));

    async function type(meanwhile = () => {}) {
      await agree();
      const draft = phone.services.openDraft(await phone.services.notes.getByPath(path));
      draft.setText(body);
      await meanwhile();
      must(await draft.close());
    }
    async function remove() {
      await agree();
      return must(
        await phone.services.notes.remove((await phone.services.notes.getByPath(path)).id),
      );
    }

    const isFree = outside.read(place) === null;
    const always = {
      create: async () => (await phone.save(body), model.push(body)),
      addOutside: async () => isFree && (await outside.write(place, body), model.push(body)),
      foreground: agree,
      restart: phone.restart,
      loseIndex: async () => (phone.kill(), await phone.host.database.destroy(), phone.restart()),
    };
    const onAFile = {
      edit: async () => (await type(), replace(old, body)),
      crossedEdit: async () => (
        await type(() => editOutside(`${body}y`)),
        replace(old, body, `${body}y`)
      ),
      delete: async () => (await remove(), replace(old)),
      undo: async () => must(await (await remove()).undo()),
      editOutside: async () => (await editOutside(body), replace(old, body)),
      moveOutside: () => isFree && outside.move(path, place),
      copyOutside: async () =>
        isFree && (await outside.write(place, outside.read(path)), model.push(old)),
      deleteOutside: async () => (await outside.remove(path), replace(old)),
      async swapOutside() {
        const [mine, first] = [outside.read(path), files()[0]];
        await outside.write(path, outside.read(first));
        await outside.write(first, mine);
      },
    };
    await (always[action] ?? (path && onAFile[action]))?.();
  }
  await agree();
}

it('agrees with a model of edits, outside changes and restarts', async () => {
  const steps = fc.array(step, { minLength: 8, maxLength: 30, size: 'max' });
  await fc.assert(fc.asyncProperty(steps, play), {
    seed: 2027,
    numRuns: Number(process.env.MODEL_RUNS ?? 60),
  });
}, 600_000);
