import { z } from 'zod';
import type { Device } from '@/types/device';
import { createAsk } from './ask';
import { createAssistant } from './assistant';
import { createCalendar } from './calendar';
import { createCapture } from './capture';
import { createCore } from './core';
import { createGraph } from './graph';
import { createHandsFree } from './handsFree';
import { createListen } from './listen';
import { createLock } from './lock';
import { createMeetings } from './meetings';
import { createNames } from './names';
import { createOwnership } from './ownership';
import { createSpending } from './spending';
import { createVoice } from './voice';

export type Services = Awaited<ReturnType<typeof createServices>>;

/** Called once, outside React, so that Siri and notification actions work with no screen. */
export async function createServices(device: Device) {
  const { core, launch } = await createCore(device);
  const lock = createLock(core);
  const names = createNames(core);
  const meetings = createMeetings(core);
  const listen = createListen(core, { meetings, names });
  const calendar = createCalendar(core, { meetings });
  const spending = createSpending(core);
  const ask = createAsk(core, { meetings, names });
  const familiar = {
    commands: [calendar.command],
    lookUps: [calendar.agenda, spending.command],
  };
  const assistant = createAssistant(core, { ask, listen, ...familiar });
  const services = {
    ...core,
    lock,
    names,
    meetings,
    listen,
    calendar,
    spending,
    ask,
    assistant,
    ownership: createOwnership(core),
    isOnboarded: core.settings.define('isOnboarded', z.boolean(), false),
    voice: createVoice(core, { listen }),
    capture: createCapture(core, { listen }),
    graph: createGraph(core, { names }),
    handsFree: createHandsFree(core, { assistant, listen, calendar, spending, lock }),
  };
  launch();
  return services;
}
