import { describe, expect, test } from 'vitest';
import { READ_ONLY } from '@/services/subscription';
import { must, startPhone } from '../../support/phone';

async function startInPocket() {
  const phone = await startPhone();
  phone.device.permissions.states.setState({ microphone: 'granted', speech: 'granted' });
  await phone.leaveApp();
  const send = (action, fields = {}) => phone.device.requests.send({ action, ...fields });
  return { phone, send };
}

describe('remember and ask', () => {
  test('a fact said to the assistant answers the next question, with its source', async () => {
    const { phone, send } = await startInPocket();
    const [remembered, answer] = await Promise.all([
      send('remember', { text: 'the spare key is with Tom' }),
      send('ask', { text: 'who has the spare key' }),
    ]);
    expect(remembered.text).toBe('Remembered: The spare key is with Tom');
    expect(answer.text).toContain('Tom');
    expect(answer.sources).toEqual([
      { title: 'The spare key is with Tom', quote: 'The spare key is with Tom' },
    ]);
    expect(await phone.listNotes()).toMatchObject([{ kind: 'fact' }]);
  });

  test('a question that no note answers has no sources', async () => {
    const { send } = await startInPocket();
    expect(await send('ask', { text: 'where is my bike' })).toEqual({
      status: 'done',
      text: 'Nothing saved about that yet.',
      sources: [],
    });
  });

  test.each(['hanging', 'busy', 'phone'])(
    'with the model %s, the best passage is quoted with its source within 8 s',
    async (model) => {
      const { phone, send } = await startInPocket();
      await phone.save('Gate code\nIt is 7781');
      await phone.settle();
      phone.device.intelligence.switches.setState({ model });
      let reply;
      void send('ask', { text: 'what is the gate code' }).then((heard) => (reply = heard));
      await phone.pass(8000);
      expect(reply.text).toMatch(/Gate code.*7781/s);
      expect(reply.sources).toMatchObject([{ title: 'Gate code' }]);
    },
  );

  test('remember, which works locked, tells nothing of what is saved', async () => {
    const { phone, send } = await startInPocket();
    await phone.save('Gate code\nIt is 7781');
    await send('logPayment', { payment: { merchant: 'Lidl', amount: '12.50' } });
    for (const text of ['what is the gate code?', 'how much did I spend today']) {
      for (const action of ['remember', 'remind']) {
        const reply = await send(action, { text, answers: [text] });
        expect(JSON.stringify(reply)).not.toMatch(/7781|12\.50/);
      }
    }
    const first = await send('remember', { text: 'my PIN is 1234' });
    expect(await send('remember', { text: 'my PIN is 1234' })).toEqual(first);
  });
});

describe('reminders and spending', () => {
  test.each(['call Ana', 'to call Ana', 'remind me to call Ana'])(
    '“%s” asks when, and takes the answer even after a restart',
    async (text) => {
      const { phone, send } = await startInPocket();
      expect(await send('remind', { text })).toMatchObject({ status: 'asks' });
      await phone.settle();
      await phone.restart();
      const reply = await send('remind', { text, answers: ['tomorrow at 5'] });
      expect(reply.text).toMatch(/tomorrow.*17:00/);
      expect(await phone.listNotes()).toMatchObject([{ kind: 'reminder', title: 'Call Ana' }]);
      expect((await send('ask', { text: 'what is on tomorrow' })).text).toContain('Call Ana');
    },
  );

  test('Snooze from a notification rings again in ten minutes, and Done ends it', async () => {
    const { phone, send } = await startInPocket();
    const { notifications, permissions } = phone.device;
    await permissions.request('notifications');
    await send('remind', { text: 'call Ana in 5 minutes' });
    for (const [action, minutes] of [
      ['snooze', 5],
      ['done', 10],
    ]) {
      await phone.settle();
      await phone.pass((minutes - 1) * 60_000);
      expect(await notifications.shownIds()).toEqual([]);
      await phone.pass(60_000);
      const [notificationId] = await notifications.shownIds();
      expect(await send(action, { notificationId })).toMatchObject({ status: 'done' });
    }
    await phone.settle();
    expect(await notifications.shownIds()).toEqual([]);
    expect(await notifications.scheduledIds()).toEqual([]);
  });

  test('payments are logged and summed, and a bad one is refused by its field', async () => {
    const { phone, send } = await startInPocket();
    const pay = (amount) => send('logPayment', { payment: { merchant: 'Lidl', amount } });
    await pay('12,50 €');
    await pay('7.5');
    expect(await pay('-3')).toMatchObject({
      status: 'refused',
      text: expect.stringMatching(/amount/i),
    });
    expect(await phone.listNotes()).toHaveLength(2);
    for (const text of ['this week', 'at Lidl', 'How much did I spend today?']) {
      expect((await send('spending', { text })).text).toContain('20.00 EUR');
    }
    expect((await send('ask', { text: 'how much did I spend at Lidl' })).text).toContain('20.00');
  });
});

describe('Listen', () => {
  test('starts and stops with no screen, and the lock screen follows', async () => {
    const { phone, send } = await startInPocket();
    const { lockScreen, microphone } = phone.device;
    expect((await send('startListen')).text).toBe('Listening.');
    expect((await send('startListen')).text).toBe('Already listening.');
    expect(lockScreen.getState().shown).toBe('recording');

    microphone.say('We decided to raise prices.');
    await phone.pass(10_000);
    await phone.services.listen.pause();
    expect(lockScreen.getState()).toMatchObject({ shown: 'paused', elapsedMs: 10_000 });
    await send('startListen');
    expect(lockScreen.getState().shown).toBe('recording');

    expect((await send('stopListen')).text).toBe('Stopped. The recording is saved.');
    expect(lockScreen.getState().shown).toBe('idle');
    expect(await phone.listNotes()).toMatchObject([{ kind: 'meeting' }]);
    expect(await send('stopListen')).toMatchObject({ status: 'refused' });
  });

  test('without the microphone it offers the app', async () => {
    const { phone, send } = await startInPocket();
    phone.device.permissions.states.setState({ microphone: 'denied' });
    expect(await send('startListen')).toMatchObject({ status: 'needsApp' });
    expect(phone.device.lockScreen.getState().shown).toBe('idle');
  });

  test('a kill clears the timer at the next launch, and no recording starts by itself', async () => {
    const { phone, send } = await startInPocket();
    await send('startListen');
    void send('startListen');
    await phone.restart();
    expect(phone.device.lockScreen.getState().shown).toBe('idle');
    expect(phone.services.listen.state.getState().phase).toBe('idle');
  });
});

describe('without a subscription', () => {
  test.each([
    ['ask', { text: 'what is the gate code' }],
    ['spending', { text: 'today' }],
    ['remember', { text: 'the bins go out on Tuesday' }],
    ['remind', { text: 'call Ana tomorrow' }],
    ['logPayment', { payment: { merchant: 'Lidl', amount: '3' } }],
    ['startListen', {}],
  ])('%s says why it is refused, and is not done later', async (action, fields) => {
    const { phone, send } = await startInPocket();
    phone.device.billing.setEntitlement('expired');
    await phone.services.subscription.refresh();
    expect(await send(action, fields)).toMatchObject({
      status: 'refused',
      text: READ_ONLY.message,
    });
    phone.device.billing.setEntitlement('active');
    await phone.returnToApp();
    expect(await phone.listNotes()).toEqual([]);
  });
});

describe('with the app lock on', () => {
  async function startLocked() {
    const { phone, send } = await startInPocket();
    await phone.returnToApp();
    await phone.save('Gate code\nIt is 7781');
    must(await phone.services.lock.turn(true));
    await phone.leaveApp();
    await phone.pass(120_000);
    phone.device.guard.biometrics.setState({ outcome: 'cannotAsk' });
    return { phone, send };
  }

  test.each(['ask', 'spending'])('%s reads nothing until the owner is let in', async (action) => {
    const { phone, send } = await startLocked();
    const text = action === 'ask' ? 'what is the gate code' : 'today';
    expect(await send(action, { text })).toEqual({
      status: 'needsApp',
      text: expect.stringContaining('locked'),
      sources: [],
    });
    await phone.returnToApp();
    phone.device.guard.biometrics.setState({ outcome: 'failed' });
    expect(await send(action, { text })).toMatchObject({ status: 'needsApp', sources: [] });
    phone.device.guard.biometrics.setState({ outcome: 'passed' });
    expect(await send(action, { text })).toMatchObject({ status: 'done' });
  });

  test('remember and Listen still work', async () => {
    const { send } = await startLocked();
    expect(await send('remember', { text: 'Ana likes tulips' })).toMatchObject({ status: 'done' });
    expect(await send('startListen')).toMatchObject({ status: 'done' });
  });
});

test('the payment receiver is off until turned on, and each turn has a new token', async () => {
  const phone = await startPhone();
  const receiver = () => phone.services.handsFree.paymentReceiver;
  expect(receiver().token.getState()).toBeNull();
  const [first, second] = [must(await receiver().turnOn()), must(await receiver().turnOn())];
  expect(second).not.toBe(first);
  await phone.restart();
  expect(receiver().token.getState()).toBe(second);
  await receiver().turnOff();
  expect(phone.device.paymentReceiver.token()).toBeNull();
});

test('the voice sheet listens by itself once, soon after a shortcut, and never for a link', async () => {
  const { phone, send } = await startInPocket();
  const { takeInvitation, openWithDraft } = phone.services.handsFree.voiceSheet;
  await send('talk', { purpose: 'ask' });
  expect([takeInvitation(), takeInvitation()]).toEqual([true, false]);

  await send('talk', { purpose: 'ask' });
  await phone.pass(60_000);
  expect(takeInvitation()).toBe(false);

  await send('talk', { purpose: 'ask' });
  openWithDraft('remember', 'from a link');
  expect(takeInvitation()).toBe(false);
});
