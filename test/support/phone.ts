import { createServices } from '@/services/createServices';
import { createNodeDatabase } from '../../dev/node/database';
import { createNodeHost } from '../../dev/node/host';
import { createStandInDevice } from '../../dev/standins';
import { rootOf } from '../../dev/standins/vaults';

/** Wednesday 10 March 2027, 10:00 local time. */
export const START_TIME = new Date(2027, 2, 10, 10, 0, 0, 1).getTime();

const forever = () => new Promise(() => {});
export const nextTurn = () => new Promise((resolve) => setImmediate(resolve));

export function must(result) {
  if (!result.ok) throw new Error(`${result.reason}: ${result.message}`);
  return result.value;
}

/** Routes every storage call through `around`, so a test can watch, fail or hang it. */
function intercept(device, around) {
  const wrap = (label, target, names = Object.keys(target)) => {
    for (const name of names.filter((name) => name !== 'uriOf')) {
      const call = target[name];
      target[name] = (...args) => around({ name: `${label}.${name}`, args }, () => call(...args));
    }
    return target;
  };
  const { vaults, database } = device;
  const { open } = vaults;
  vaults.open = (location) => wrap('vault', open(location));
  device.database = { ...database, open: async () => wrap('sql', await database.open()) };
  wrap('files', device.files);
  wrap('keyValues', device.keyValues);
}

/**
 * The real services on real SQLite and the stand-ins, with an active subscription.
 * `prepare(device)` runs before each launch.
 */
export async function startPhone({ now = START_TIME, files = {}, prepare = (device) => {} } = {}) {
  const host = createNodeHost(now, createNodeDatabase());
  let life = { isDead: true };

  const phone = {
    host,
    device: undefined,
    services: undefined,
    /** Replace to interfere with storage: `(step, proceed) => …`. A restart puts it back. */
    around: undefined,

    async launch() {
      const thisLife = (life = { isDead: false });
      phone.around = (_step, proceed) => proceed();
      const memory = {
        ...host.memory,
        setItem: (key, value) => thisLife.isDead || host.memory.setItem(key, value),
      };
      const isFirst = !phone.device;
      phone.device = createStandInDevice({ ...host, memory });
      if (isFirst) phone.device.billing.setEntitlement('active');
      intercept(phone.device, (step, proceed) =>
        thisLife.isDead ? forever() : phone.around(step, proceed),
      );
      await prepare(phone.device);
      phone.services = await createServices(phone.device);
    },

    /** The app dies at once: nothing that it was doing reaches storage. */
    kill() {
      life.isDead = true;
    },

    async restart() {
      phone.kill();
      await phone.launch();
      await phone.settle();
    },

    async settle() {
      await nextTurn();
      await phone.services.settled();
    },

    /** Lets time pass, firing each timer at its moment. It does not wait for the queue. */
    async pass(ms) {
      const { clock } = phone.device;
      const end = clock.now() + ms;
      do {
        await nextTurn();
        clock.pass(Math.max(0, Math.min(clock.nextDue(), end) - clock.now()));
      } while (clock.now() < end);
      await nextTurn();
    },

    async leaveApp() {
      phone.device.lifecycle.setState({ inFront: false });
      await phone.settle();
    },

    async returnToApp() {
      phone.device.lifecycle.setState({ inFront: false });
      phone.device.lifecycle.setState({ inFront: true });
      await phone.settle();
    },

    async save(body, more = {}) {
      return must(await phone.services.notes.create({ kind: 'note', body, ...more }));
    },

    listNotes: () => phone.services.notes.list({ limit: 100_000 }),

    /** The notes folder as another app sees it. */
    outside: {
      root: () => rootOf(phone.services?.folder.state.getState().location ?? null),
      write: (path, content) =>
        host.disk.write({
          path: phone.outside.root() + path,
          bytes: typeof content === 'string' ? new TextEncoder().encode(content) : content,
          modifiedAt: phone.device?.clock.now() ?? now,
        }),
      read(path) {
        const entry = host.disk.get(phone.outside.root() + path);
        return entry ? Buffer.from(entry.bytes).toString() : null;
      },
      move: (from, to) => host.disk.move(phone.outside.root() + from, phone.outside.root() + to),
      remove: (path) => host.disk.remove([phone.outside.root() + path]),
      paths: (root = phone.outside.root()) =>
        host.disk
          .below(root)
          .map(({ path }) => path.slice(root.length))
          .sort(),
    },
  };

  for (const [path, content] of Object.entries(files)) await phone.outside.write(path, content);
  await phone.restart();
  return phone;
}
