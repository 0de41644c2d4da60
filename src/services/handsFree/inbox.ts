import type { HandsFreeReply } from '@/types/handsFree';
import type { Failure } from '@/types/result';
import type { Core } from '../core';
import { onComingToFront } from '../lifecycle';
import { createSerial } from '../serial';
import { storageFailure } from '../storageFailure';
import { replyOf, type Outcome } from './perform';
import { readRequest, type Request } from './requests';

const NOT_UNDERSTOOD = replyOf('refused', 'Starkept did not understand that request.');

/** The requests that save a note, as a notification calls them. */
const SAVED_THINGS: Partial<Record<Request['action'], string>> = {
  remember: 'Something to remember',
  remind: 'A reminder',
  logPayment: 'A payment',
};

function replyTo({ action }: Request, outcome: Outcome): HandsFreeReply {
  if ('status' in outcome) return outcome;
  return action in SAVED_THINGS && outcome.reason === 'storage'
    ? replyOf('kept', `Starkept has it, and will save it when it can. ${outcome.message}`)
    : replyOf('refused', outcome.message);
}

/** Answers the bridge's requests. Each is forgotten only after it has been applied. */
export function serveRequests(core: Core, perform: (request: Request) => Promise<Outcome>) {
  const { requests, notifications, lifecycle } = core.device;
  const inTurn = createSerial();
  const savesDone = () => inTurn(async () => {});
  /** A listing can still hold a request that has just been forgotten, so ids stay in here. */
  const taken = new Set<string>();
  const reported = new Set<string>();

  async function report({ id, action }: Request, fate: string, body: string, route: string) {
    if (reported.has(id)) return;
    reported.add(id);
    const title = `${SAVED_THINGS[action]} ${fate}`;
    await notifications.showNow({ id: `request.${id}`, title, body, route });
  }

  /** With nobody there to hear a refusal or a question, the user's words must not just vanish. */
  async function rescue(request: Request, reply: HandsFreeReply): Promise<Failure | null> {
    if (request.action === 'logPayment') {
      await report(request, 'was not logged', reply.text, '/spending');
    }
    if (!('answers' in request)) return null;
    const body = [request.text, ...request.answers].join(' ').trim();
    if (!body) return null;
    const { id, at } = request;
    const saved = await core.notes.create({ id, kind: 'note', body, createdAt: at });
    if (saved.ok) {
      await report(request, 'was kept as a note', 'It needs another look.', `/note/${id}`);
      return null;
    }
    await report(request, 'is waiting to be saved', saved.message, '/');
    return saved;
  }

  /** Returns whether to keep the request for another try. */
  async function answer(request: Request): Promise<boolean> {
    const reply = replyTo(request, await perform(request).catch(storageFailure));
    const isHeard = await requests.reply(request.id, reply);
    if (reply.status === 'kept') return true;
    return !isHeard && reply.status !== 'done' && (await rescue(request, reply)) !== null;
  }

  /** Saves keep their order and a question sees them, while nothing holds up Start or Stop. */
  async function answerInOrder(request: Request) {
    if (request.action in SAVED_THINGS) return inTurn(() => answer(request));
    if ('text' in request) await savesDone();
    return answer(request);
  }

  async function serve(id: string, request: Request | null) {
    taken.add(id);
    if (!request) await requests.reply(id, NOT_UNDERSTOOD);
    if (request && (await answerInOrder(request))) taken.delete(id);
    else await requests.forget(id);
  }

  async function serveWaiting() {
    const fresh = Object.entries(await requests.waiting())
      .filter(([id]) => !taken.has(id))
      .map(([id, json]) => ({ id, request: readRequest(id, json) }))
      .sort((a, b) => (a.request?.at ?? 0) - (b.request?.at ?? 0));
    for (const { id, request } of fresh) core.inBackground(serve(id, request));
  }

  const look = () => core.inBackground(serveWaiting());
  requests.arrived.subscribe(look);
  onComingToFront(lifecycle, look);
  core.subscription.entitlement.subscribe(look);
  core.folder.state.subscribe((now, before) => before.problem && !now.problem && look());
  core.wipeSteps.push(async () => {
    for (const id of Object.keys(await requests.waiting())) await requests.forget(id);
  });
  // Siri is waiting, and a save needs nothing from the scan.
  const served = serveWaiting();
  core.inBackground(served);
  core.beforeLaunch(served.then(savesDone));
}
