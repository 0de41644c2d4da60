import { expect, test } from 'vitest';
import { nextTurn, START_TIME, startPhone } from '../../support/phone';

const DAY = 24 * 3_600_000;
const FACT = { action: 'remember', text: 'the spare key is with Tom' };
const REMINDER = { action: 'remind', text: 'call Ana tomorrow at 5' };
const PAYMENT = { action: 'logPayment', payment: { merchant: 'Lidl', amount: '12.50' } };

/** The phone stored these at the start time, and the app runs only `laterMs` afterwards. */
async function launchLate(phone, requests, laterMs = 60_000) {
  await phone.device.permissions.request('notifications');
  await phone.pass(laterMs);
  const stored = requests.map((request, place) => [
    `request-${place}`,
    typeof request === 'string' ? request : JSON.stringify({ at: START_TIME, ...request }),
  ]);
  phone.host.memory.setItem('requests', JSON.stringify(Object.fromEntries(stored)));
  await phone.restart();
}

const noticesOn = (phone) => phone.device.notifications.shown.getState();

test.each([FACT, REMINDER, PAYMENT])('$action delivered twice makes one note', async (request) => {
  const phone = await startPhone();
  await launchLate(phone, [request]);
  await launchLate(phone, [request]);
  await phone.host.database.destroy();
  await launchLate(phone, [request], 0);
  expect(phone.outside.paths()).toHaveLength(1);
  expect(await phone.device.requests.waiting()).toEqual({});
});

test.each([FACT, REMINDER, PAYMENT])(
  '$action makes one note wherever the app is killed',
  async (request) => {
    let killAt = 0;
    for (let wasKilled = true; wasKilled; killAt++) {
      const phone = await startPhone();
      let steps = 0;
      wasKilled = false;
      phone.around = (_step, proceed) => {
        if (steps++ < killAt) return proceed();
        wasKilled = true;
        phone.kill();
        return new Promise(() => {});
      };
      void phone.device.requests.send(request);
      await nextTurn();
      await phone.restart();
      expect(phone.outside.paths()).toHaveLength(1);
      expect(await phone.listNotes()).toHaveLength(1);
      expect(await phone.device.requests.waiting()).toEqual({});
    }
    expect(killAt).toBeGreaterThan(5);
  },
);

test('a save from a killed app goes before the folder is listed', async () => {
  const steps = [];
  const phone = await startPhone();
  phone.kill();
  phone.host.memory.setItem(
    'requests',
    JSON.stringify({ one: JSON.stringify({ at: START_TIME, ...FACT }) }),
  );
  const launching = phone.launch();
  phone.around = ({ name }, proceed) => (steps.push(name), proceed());
  await launching;
  await phone.settle();
  expect(steps.filter((name) => /vault\.(write|list)/.test(name)).slice(0, 2)).toEqual([
    'vault.write',
    'vault.list',
  ]);
});

test('a question to a killed app sees what another app has changed meanwhile', async () => {
  const phone = await startPhone({ files: { 'Gate.md': 'The gate code is 7781' } });
  phone.kill();
  await phone.outside.write('Gate.md', 'The gate code is 90210');
  const launching = phone.launch();
  phone.around = ({ name }, proceed) =>
    name === 'vault.list' ? nextTurn().then(proceed) : proceed();
  await launching;
  const reply = await phone.device.requests.send({ action: 'ask', text: 'what is the gate code' });
  expect(reply.text).toContain('90210');
});

test('a late request counts from when it was made', async () => {
  const phone = await startPhone();
  await launchLate(phone, [FACT, REMINDER, PAYMENT], DAY);
  const { calendar, spending } = phone.services;
  const [{ at }] = await calendar.between({ start: START_TIME, end: START_TIME + 7 * DAY });
  expect(new Date(at)).toEqual(new Date(2027, 2, 11, 17));
  expect((await spending.list(1))[0].paidAt).toBeCloseTo(START_TIME, -4);
  const fact = (await phone.listNotes()).find(({ kind }) => kind === 'fact');
  expect(fact.createdAt).toBe(START_TIME);
});

test('with the folder out of reach a fact is kept, and saved when it is back', async () => {
  const phone = await startPhone();
  phone.device.vaults.switches.setState({ reachable: false });
  expect(await phone.device.requests.send(FACT)).toMatchObject({
    status: 'kept',
    text: expect.stringContaining('cannot be reached'),
  });
  await phone.restart();
  phone.device.vaults.switches.setState({ reachable: true });
  await phone.returnToApp();
  expect(await phone.listNotes()).toMatchObject([{ kind: 'fact' }]);
});

test('words that needed an answer nobody could give are kept as a note', async () => {
  const phone = await startPhone();
  await launchLate(phone, [{ action: 'remind', text: 'call Ana' }]);
  const [note] = await phone.listNotes();
  expect(note).toMatchObject({ kind: 'note', title: 'call Ana' });
  expect(noticesOn(phone)).toMatchObject([
    { title: 'A reminder was kept as a note', route: `/note/${note.id}` },
  ]);
});

test('a confirmed fact waits out a lapsed subscription, and says so', async () => {
  const phone = await startPhone();
  phone.device.billing.setEntitlement('expired');
  await phone.returnToApp();
  await launchLate(phone, [FACT]);
  expect(await phone.listNotes()).toEqual([]);
  expect(noticesOn(phone)).toMatchObject([{ body: expect.stringContaining('read-only') }]);

  phone.device.billing.setEntitlement('active');
  await phone.returnToApp();
  expect(await phone.listNotes()).toMatchObject([{ kind: 'fact' }]);
});

test('a bad payment whose sender cannot hear is reported in a notification', async () => {
  const phone = await startPhone();
  await launchLate(phone, [{ ...PAYMENT, payment: { merchant: 'Lidl', amount: '-3' } }]);
  expect(await phone.listNotes()).toEqual([]);
  expect(noticesOn(phone)).toMatchObject([
    { title: 'A payment was not logged', body: expect.stringMatching(/amount/i) },
  ]);
});

test('a request that cannot be read holds up no other', async () => {
  const phone = await startPhone();
  await launchLate(phone, ['{"action":', { action: 'wipe' }, { ...FACT, text: 7 }, FACT]);
  expect(await phone.listNotes()).toHaveLength(1);
  expect(await phone.device.requests.waiting()).toEqual({});
});

test('a wipe drops waiting requests and turns the payment receiver off', async () => {
  const phone = await startPhone();
  await phone.services.handsFree.paymentReceiver.turnOn();
  phone.host.disk.isFull = true;
  expect(await phone.device.requests.send(FACT)).toMatchObject({ status: 'kept' });
  await phone.settle();
  for (const step of phone.services.wipeSteps) await step();
  expect(await phone.device.requests.waiting()).toEqual({});
  expect(phone.device.paymentReceiver.token()).toBeNull();
});
