import { expect, test } from 'vitest';
import { StorageError } from '@/types/storage';
import { must } from '../../support/phone';
import { phoneWith } from '../ask/support';

const KEY = 'The spare key is with Tom';

test.each([
  ['Remember that the spare key is with Tom', KEY],
  ['remember the spare key is with Tom', KEY],
  ['Please remember, the spare key is with Tom', KEY],
  ['note that the spare key is with Tom', KEY],
  ['Don’t forget that the spare key is with Tom.', `${KEY}.`],
  ['dont forget the spare key is with Tom', KEY],
  ['Can you remember that the spare key is with Tom?', KEY],
  ['OK, make a note: the spare key is with Tom', KEY],
  ['Hey Siri, write down that the spare key is with Tom', KEY],
  ['I need to remember that the spare key is with Tom', KEY],
  ['can you remember the spare key is with Tom', KEY],
  ['The spare key is with Tom, remember that', KEY],
  ['Remember this: the spare key is with Tom', KEY],
  ['remember the spare key is with Tom, please', KEY],
  [
    'remember that when the light is red the boiler is off',
    'when the light is red the boiler is off',
  ],
  ['remember that -18 is right for the freezer', '-18 is right for the freezer'],
  ['remember hunter2 is the *pass*word', 'hunter2 is the *pass*word'],
  ['remember that’s the blue door', 'that’s the blue door'],
])('"%s" is saved in those words, with no model', async (words, fact) => {
  const phone = await phoneWith();
  phone.setModel('phone');
  const reply = await phone.say(words);
  expect(reply).toMatchObject({ did: 'remember', text: `Remembered: ${fact}` });
  expect(await phone.services.notes.get(reply.note.id)).toMatchObject({ kind: 'fact', body: fact });
});

test('words that only look like commands are questions', async () => {
  const phone = await phoneWith();
  for (const words of [
    'Do you remember where I parked?',
    'remember when we went to Porto?',
    'remember when we went to Porto',
    'Remember that time we went to Porto',
    'Remember the gate code?',
    'can you remember what Tom said',
    'can you remember the wifi password?',
    'remembered passwords',
    'remind me what the gate code is',
    'how do I stop recording?',
    'record player serial number',
    'notes that mention Tom',
  ]) {
    expect((await phone.say(words)).did, words).toBe('ask');
  }
  expect(await phone.listNotes()).toEqual([]);
});

test('a fact is found by "do you remember…"', async () => {
  const phone = await phoneWith();
  await phone.say('remember I parked on level 3');
  expect((await phone.say('Do you remember where I parked?')).text).toBe('I parked on level 3');
});

test('saying it twice makes one note, which Undo cannot then take away', async () => {
  const phone = await phoneWith();
  const { say } = phone.services.assistant;
  const [, again] = await Promise.all([
    say(`remember ${KEY}`),
    say('Note that the spare key is with tom.'),
  ]);
  expect(again.text).toMatch(/^Already remembered/);
  expect(again.undo).toBeUndefined();
  expect(await phone.listNotes()).toHaveLength(1);
});

test('a fact said again leads the one said in between', async () => {
  const phone = await phoneWith();
  for (const code of ['7781', '9902', '7781']) {
    await phone.pass(60_000);
    await phone.say(`remember the gate code is ${code}`);
    expect((await phone.ask('what is the gate code')).text).toContain(code);
  }
  expect(await phone.listNotes()).toHaveLength(2);
});

test('Undo removes the fact', async () => {
  const phone = await phoneWith();
  const { conversation } = phone.services.assistant;
  await phone.say(`remember ${KEY}`);
  must(await conversation.undo(conversation.state.getState().exchanges[0]));
  expect(await phone.listNotes()).toEqual([]);
  expect(conversation.state.getState().exchanges[0].isUndone).toBe(true);
});

test.each([
  ['Remember', 'the spare key is with Tom', [{ kind: 'fact', title: KEY }]],
  ['remember that…', 'to call Ana tomorrow', [{ kind: 'reminder' }]],
  ['Please remember.', 'never mind', []],
  ['remember?', 'do you know where I parked', []],
])('a bare "%s" asks what, and "%s" answers it', async (bare, next, notes) => {
  const phone = await phoneWith();
  expect((await phone.say(bare)).text).toBe('What should I remember?');
  await phone.say(next);
  expect(await phone.listNotes()).toMatchObject(notes);
});

test('reminders and spending come before facts and questions', async () => {
  const phone = await phoneWith();
  expect((await phone.say('Remember to call Ana tomorrow')).did).toBe('remind');
  expect((await phone.say('how much did I spend this week?')).did).toBe('spending');
  expect((await phone.ask('how much did I spend this week?')).did).toBe('spending');
  expect((await phone.say('remember that how much I spend is private')).did).toBe('remember');
});

test('`remember` never reads notes out, since the phone may be locked', async () => {
  const phone = await phoneWith(['Gate code\nIt is 7781']);
  for (const words of ['what is the gate code?', 'how much did I spend today']) {
    expect((await phone.services.assistant.remember(words)).text).toBe(`Remembered: ${words}`);
  }
});

test('Listen starts and stops by command, and stops even after a lapse', async () => {
  const phone = await phoneWith();
  const phase = () => phone.services.listen.state.getState().phase;
  expect((await phone.say('Please start recording this meeting.')).did).toBe('listen');
  expect(phase()).toBe('recording');
  phone.device.billing.setEntitlement('expired');
  await phone.services.subscription.refresh();
  expect((await phone.say('stop listening')).failure).toBeUndefined();
  expect(phase()).toBe('idle');
});

test('without a subscription it does nothing, and says why', async () => {
  const phone = await phoneWith();
  phone.device.billing.setEntitlement('expired');
  await phone.services.subscription.refresh();
  for (const words of [`remember ${KEY}`, 'where is the key', 'start listening']) {
    expect((await phone.say(words)).text).toMatch(/read-only without a subscription/);
  }
  expect(await phone.listNotes()).toEqual([]);
});

test('blank and overlong words, and a full phone, are refused in plain words', async () => {
  const phone = await phoneWith();
  expect((await phone.say('  ')).failure.reason).toBe('blank');
  expect((await phone.say(`remember ${'x'.repeat(3000)}`)).text).toMatch(/over 2,000 characters/);
  expect((await phone.say('语'.repeat(500))).text).toMatch(/question is too long/);
  phone.around = ({ name }, proceed) =>
    name === 'vault.write' ? Promise.reject(new StorageError('full')) : proceed();
  expect((await phone.say(`remember ${KEY}`)).text).toMatch(/out of storage/);
});

test('a wipe clears the conversation', async () => {
  const phone = await phoneWith();
  await phone.say(`remember ${KEY}`);
  must(await phone.services.ownership.wipe({}));
  expect(phone.services.assistant.conversation.state.getState().exchanges).toEqual([]);
  expect((await phone.ask('where is the spare key')).outcome).toBe('nothing');
});
