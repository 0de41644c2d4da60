import { must, startPhone } from '../../support/phone';

export const bytesOf = (content) =>
  new TextEncoder().encode(typeof content === 'string' ? content : JSON.stringify(content));

/** A line as a recogniser reports it, with letters half as wide as they are tall. */
export const line = (text, left, top, size = 40, confidence = 1) => ({
  ...{ text, confidence, left, top },
  right: left + (text.length * size) / 2,
  bottom: top + size,
});

export const screen = (...lines) => ({ width: 1170, height: 2532, lines });

/** A heading over lines that stand well apart. */
export const page = (...texts) =>
  screen(...texts.map((text, place) => line(text, 60, 300 + place * 160, place ? 40 : 64)));

export const picture = (...texts) => bytesOf(page(...texts));

export async function startSavingScreenshots() {
  const phone = await startPhone();
  await phone.services.capture.screenshots.turnOn();
  await phone.settle();
  return phone;
}

export const waitingShares = (phone) => phone.services.capture.shares.waiting.getState();

/** Shares, saves and lets the reading end. Gives the notes as they then stand. */
export async function shareAndSave(phone, share, comment = '') {
  const { capture, notes } = phone.services;
  phone.device.shareIn(share);
  const { id } = waitingShares(phone).at(-1);
  capture.shares.setComment(id, comment);
  const saved = must(await capture.shares.save(id));
  await phone.settle();
  return Promise.all(saved.map((note) => notes.get(note.id)));
}

export async function setEntitlement(phone, state) {
  phone.device.billing.setEntitlement(state);
  await phone.services.subscription.refresh();
  await phone.settle();
}

/** Lets the app take so many more storage steps, then kills it. Resolves when it has died. */
export function dieAfter(phone, steps) {
  return new Promise((died) => {
    phone.around = (_step, proceed) => {
      if (steps-- > 0) return proceed();
      phone.kill();
      died();
      return new Promise(() => {});
    };
  });
}
