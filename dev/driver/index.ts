import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { createServices } from '@/services/createServices';
import { createNodeDatabase } from '../node/database';
import { openFolderVault } from '../node/folderVault';
import { createNodeHost } from '../node/host';
import { createStandInDevice } from '../standins';
import { askRequests } from './ask';
import { meetingsRequests } from './meetings';
import { notesRequests } from './notes';
import { spendingRequests } from './spending';

const REQUESTS = { ...notesRequests, ...askRequests, ...meetingsRequests, ...spendingRequests };

const envelope = z.object({
  do: z.enum(Object.keys(REQUESTS)),
  now: z.string().pipe(z.coerce.date('Not an ISO date and time')).optional(),
});

function describe(error: unknown): string {
  if (!(error instanceof z.ZodError)) return error instanceof Error ? error.message : String(error);
  return error.issues
    .map(({ path, message }) => `${path.join('.') || 'request'}: ${message}`)
    .join('; ');
}

async function drive() {
  const { values } = parseArgs({
    options: { vault: { type: 'string' }, 'no-model': { type: 'boolean' } },
  });
  if (!values.vault) throw new Error('Usage: npm run -s drive -- --vault DIR [--no-model]');
  // npm runs scripts from the project's root, wherever it was called from.
  const root = resolve(process.env.INIT_CWD ?? '', values.vault);
  if (!statSync(root, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`${root} is not a folder.`);
  }

  const device = createStandInDevice(createNodeHost(Date.now(), createNodeDatabase()));
  device.vaults.open = () => openFolderVault(root);
  device.billing.setEntitlement('active');
  if (values['no-model']) {
    device.intelligence.switches.setState({ model: 'phone', hasEmbedder: false });
  }
  const services = await createServices(device);

  async function answer(line: string) {
    const request: unknown = JSON.parse(line);
    const { do: name, now } = envelope.parse(request);
    if (now) device.clock.set(now.getTime());
    await services.settled();
    // As on coming to the front: the folder may have changed since the last request.
    await services.folder.rescan();
    await services.settled();
    const reply = await REQUESTS[name]?.(services, request);
    await services.settled();
    return reply;
  }

  for await (const line of createInterface({ input: process.stdin })) {
    if (!line.trim()) continue;
    const reply = await answer(line.trim()).catch((error: unknown) => ({ error: describe(error) }));
    console.log(JSON.stringify(reply));
  }
}

drive().catch((error: unknown) => {
  console.error(describe(error));
  process.exitCode = 1;
});
