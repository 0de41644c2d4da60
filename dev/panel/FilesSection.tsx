import { useState } from 'react';
import { useStore } from 'zustand';
import { decodeText, encodeText } from '@/services/markdown/noteFile';
import { pickFromComputer } from '../browser/systemUi';
import { rootOf } from '../standins/vaults';
import { Action, Prompt, Section, Toggle } from './controls';
import { skipSetUp, useWorld, type World } from './world';

/** Works on a copy, so the folder on the computer is never changed. */
async function openFolderFromComputer({ device, services }: World) {
  const picked = await pickFromComputer({ webkitdirectory: true });
  const files = picked.filter((file) => !file.webkitRelativePath.includes('/.'));
  const name = files[0]?.webkitRelativePath.split('/')[0];
  if (!name) return;
  const location = { handle: device.newId(), name };
  const entries = files.map(async (file) => ({
    path: rootOf(location) + file.webkitRelativePath.slice(name.length + 1),
    bytes: new Uint8Array(await file.arrayBuffer()),
    modifiedAt: file.lastModified,
  }));
  await device.disk.write(...(await Promise.all(entries)));
  await skipSetUp({ device, services });
  await services.folder.changeLocation(location, { bringNotes: false });
}

export function FilesSection() {
  const world = useWorld();
  const { vaults, disk } = world.device;
  const { folder, notes, index } = world.services;
  const [isFull, setIsFull] = useState(disk.isFull);

  async function changeNewest(change: (path: string) => Promise<unknown>) {
    const [newest] = await notes.list({ limit: 1 });
    if (newest) await change(newest.path);
    await folder.rescan();
  }

  const appendLine = (line: string) =>
    changeNewest(async (path) => {
      const text = decodeText((await folder.vault().read(path)) ?? new Uint8Array());
      await folder.vault().write(path, encodeText(`${text}\n${line}`));
    });

  return (
    <Section title="Files">
      <Action label="Open a copy of a Markdown folder…" run={() => openFolderFromComputer(world)} />
      <p>As another app, on the newest note:</p>
      <Prompt label="A line to add" action="Add" onSend={appendLine} />
      <Action label="Delete its file" run={() => changeNewest(folder.vault().remove)} />
      <Action label="Delete the index" run={index.reset} />
      <Toggle
        label="Notes folder can be reached"
        value={useStore(vaults.switches).reachable}
        onChange={(reachable) => {
          vaults.switches.setState({ reachable });
          void folder.rescan();
        }}
      />
      <Toggle
        label="Storage is full"
        value={isFull}
        onChange={(value) => setIsFull(Object.assign(disk, { isFull: value }).isFull)}
      />
    </Section>
  );
}
