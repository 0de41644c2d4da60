import { router } from 'expo-router';
import { useEffect, useReducer, useState } from 'react';
import { useStore } from 'zustand';
import { routeForLink } from '@/services/handsFree/links';
import { elapsed } from '@/services/text/times';
import type { HandsFreeReply } from '@/types/handsFree';
import type { SentRequest } from '../standins/handsFree';
import { Action, Choice, Prompt, Section } from './controls';
import { useWorld } from './world';

const PHRASES = {
  ask: 'Ask Starkept',
  remember: 'Remember in Starkept',
  remind: 'Add a reminder in Starkept',
  spending: 'Check my spending in Starkept',
};

function LiveActivity() {
  const { lockScreen, clock } = useWorld().device;
  const { shown, elapsedMs, asOf } = useStore(lockScreen);
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => (shown === 'recording' ? clock.after(1000, tick) : undefined));
  const words = {
    idle: 'Listen is off',
    paused: `Paused at ${elapsed(elapsedMs)}`,
    recording: `Starkept is listening, ${elapsed(elapsedMs + clock.now() - asOf)}`,
  };
  return <p>Lock screen: {words[shown]}</p>;
}

export function AssistantSection() {
  const { requests } = useWorld().device;
  const [action, setAction] = useState<keyof typeof PHRASES>('ask');
  const [last, setLast] = useState<{ request: SentRequest; reply: HandsFreeReply | null }>();
  const [refusedLink, setRefusedLink] = useState('');

  async function send(request: SentRequest) {
    setLast(undefined);
    setLast({ request, reply: await requests.send(request) });
  }

  function say(text: string) {
    if (last?.reply?.status !== 'asks' || last.request.action !== action) {
      return send({ action, text });
    }
    return send({ ...last.request, answers: [...(last.request.answers ?? []), text] });
  }

  function openLink(link: string) {
    const route = routeForLink(link);
    setRefusedLink(route ? '' : link);
    if (route) router.navigate(route);
  }

  return (
    <Section title="Assistant and lock screen">
      <Choice<typeof action> label="Phrase" value={action} options={PHRASES} onChange={setAction} />
      <Prompt label="What you say next" action="Say" onSend={say} />
      <div role="status">
        {last && <p>{last.reply?.text ?? 'Starkept did not answer in time.'}</p>}
        {!!last?.reply?.sources.length && (
          <ul aria-label="Sources">
            {last.reply.sources.map(({ title, quote }) => (
              <li key={title + quote}>
                <strong>{title}</strong>: “{quote}”
              </li>
            ))}
          </ul>
        )}
      </div>

      <LiveActivity />
      <Action label="Start Listen" run={() => send({ action: 'startListen' })} />
      <Action label="Stop Listen" run={() => send({ action: 'stopListen' })} />

      <p>Android’s launcher</p>
      <Action label="Ask shortcut" run={() => send({ action: 'talk', purpose: 'ask' })} />
      <Action label="Remember shortcut" run={() => send({ action: 'talk', purpose: 'remember' })} />

      <Prompt label="A starkept:// link" action="Open" onSend={openLink} />
      {refusedLink && <p>Starkept ignored {refusedLink}</p>}
    </Section>
  );
}
