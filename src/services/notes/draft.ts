import { createStore } from 'zustand/vanilla';
import type { BaseDevice } from '@/types/device';
import type { Draft, DraftState, Notes, WriteResult } from '@/types/library';
import type { Note } from '@/types/note';
import { succeed } from '@/types/result';
import type { Unsubscribe } from '@/types/signal';
import { onLeavingFront } from '../lifecycle';
import { asBody } from '../markdown/noteFile';
import { createSerial } from '../serial';
import type { Renamer } from './rename';
import type { Saving } from './saving';

const AUTOSAVE_MS = 2000;
const TYPING_PAUSE_MS = 3000;
const DONE = succeed(undefined);

export interface DraftTools {
  device: BaseDevice;
  notes: Notes;
  saving: Saving;
  renamer: Renamer;
  isSubscribed(): boolean;
  openDrafts: Set<Draft>;
}

/** Opens a note for editing, or a new one when `opened` is null. */
export function openDraft(tools: DraftTools, opened: Note | null): Draft {
  const { device, notes, saving, renamer, openDrafts } = tools;
  const editable = tools.isSubscribed() && (!opened?.fault || opened.fault === 'missing');
  const state = createStore<DraftState>(() => ({
    text: opened?.body ?? '',
    note: opened,
    status: 'saved',
    problem: null,
    conflictCopy: null,
  }));
  const inTurn = createSerial();
  let id = opened?.id ?? device.newId();
  let seen = [opened?.body ?? ''];
  let typedAt = 0;
  let titleOfFile = opened?.title;
  let cancelAutosave: Unsubscribe | null = null;

  const isDiscardable = ({ text, note, status }: DraftState) =>
    status !== 'saved' && !text.trim() && !note?.thumbnail;

  function scheduleAutosave() {
    if (!openDrafts.has(draft)) return;
    cancelAutosave ??= device.clock.after(AUTOSAVE_MS, () => {
      cancelAutosave = null;
      void inTurn(save);
    });
  }

  async function write(body: string): ReturnType<Saving['saveTyped']> {
    if (!state.getState().note) {
      const created = await notes.create({ id, kind: 'note', body }, { underWay: true });
      if (!created.ok) return created;
      titleOfFile = created.value.title;
      // A save that seemed to fail may have left the file, with older text.
      if (created.value.body === body) return succeed({ note: created.value, conflictCopy: null });
    }
    const saved = await saving.saveTyped(id, { body, seen, typedAt });
    if (saved.ok || saved.reason !== 'gone') return saved;
    // Deleted while open: the typed words become a new note.
    id = device.newId();
    state.setState({ note: null });
    return write(body);
  }

  async function save(): Promise<WriteResult<void>> {
    const before = state.getState();
    if (before.status === 'saved' || isDiscardable(before)) return DONE;
    if (!seen.includes(before.text)) seen.push(before.text);
    const saved = await write(before.text);
    if (!saved.ok) {
      state.setState({ status: 'failed', problem: saved.message });
      if (saved.reason === 'storage') scheduleAutosave();
      return saved;
    }
    const { note, conflictCopy } = saved.value;
    const { text } = state.getState();
    const typedSince = text !== before.text;
    const settled = conflictCopy && !typedSince ? note.body : before.text;
    seen = [settled];
    state.setState({
      note,
      text: typedSince ? text : settled,
      status: typedSince ? 'unsaved' : 'saved',
      problem: null,
      conflictCopy: conflictCopy ?? before.conflictCopy,
    });
    return DONE;
  }

  async function saveAndName(): Promise<WriteResult<void>> {
    let saved = await save();
    while (saved.ok && state.getState().status === 'unsaved' && !isDiscardable(state.getState())) {
      saved = await save();
    }
    const { note } = state.getState();
    if (saved.ok && note && note.title !== titleOfFile) {
      // The text is safe whether or not the file takes its new name.
      if ((await renamer.nameAfterTitle(id)).ok) titleOfFile = note.title;
    }
    return saved;
  }

  async function followOutsideEdit() {
    const note = await notes.get(id);
    const before = state.getState();
    if (!note || before.status !== 'saved') return;
    if (note.revision === before.note?.revision) return state.setState({ note });
    seen = [note.body];
    if (before.note?.title === titleOfFile) titleOfFile = note.title;
    state.setState({ note, text: note.body });
  }

  const subscriptions = [
    onLeavingFront(device.lifecycle, () => inTurn(saveAndName)),
    notes.changed.subscribe(({ saved }) => {
      // If the index cannot be read now, the next save still checks the file.
      if (saved.some((note) => note.id === id)) inTurn(followOutsideEdit).catch(() => undefined);
    }),
  ];

  function abandon() {
    openDrafts.delete(draft);
    cancelAutosave?.();
    for (const unsubscribe of subscriptions) unsubscribe();
  }

  async function close(): Promise<WriteResult<void>> {
    if (!openDrafts.has(draft)) return DONE;
    const saved = await saveAndName();
    if (!saved.ok) return saved;
    if (isDiscardable(state.getState()) && state.getState().note) {
      const removed = await notes.remove(id, { underWay: true });
      if (!removed.ok && removed.reason !== 'gone') return removed;
    }
    abandon();
    return DONE;
  }

  const draft: Draft = {
    state,
    editable,
    abandon,
    isBeingTypedIn: () =>
      state.getState().status !== 'saved' || device.clock.now() - typedAt < TYPING_PAUSE_MS,
    save: () => inTurn(save),
    close: () => inTurn(close),
    setText(text) {
      if (!editable || text === state.getState().text) return;
      typedAt = device.clock.now();
      state.setState(({ status }) => ({
        text: asBody(text),
        status: status === 'failed' ? status : 'unsaved',
      }));
      scheduleAutosave();
    },
  };
  openDrafts.add(draft);
  return draft;
}
