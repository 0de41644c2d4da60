import { useState } from 'react';
import { useServices } from '@/store/context';
import { useSubscribersOnly } from '@/store/navigation';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

export function ImportButton({ onImported }: { onImported(meetingId: string): void }) {
  const { listen, device } = useServices();
  const subscribersOnly = useSubscribersOnly();
  const [isBusy, setIsBusy] = useState(false);
  const [outcomes, setOutcomes] = useState<{ name: string; problem?: string }[]>([]);

  async function pickAndImport() {
    setIsBusy(true);
    setOutcomes([]);
    try {
      const results = [];
      for (const file of await device.systemUi.pickFiles(['audio/*', 'video/*'])) {
        results.push({ name: file.name, ...(await listen.importFile(file)) });
      }
      const [first, ...others] = results;
      if (first?.ok && others.length === 0) onImported(first.value.id);
      else
        setOutcomes(
          results.map((one) => ({ name: one.name, problem: one.ok ? undefined : one.message })),
        );
    } finally {
      setIsBusy(false);
    }
  }

  return (
    <>
      {outcomes.map(({ name, problem }, place) => (
        <Banner
          key={place}
          tone={problem ? 'failed' : 'info'}
          title={name}
          message={problem ?? 'Imported. It is in Notes, being transcribed.'}
        />
      ))}
      <Button
        label="Import audio or video"
        icon="folder-open-outline"
        tone="plain"
        busy={isBusy}
        onPress={subscribersOnly(pickAndImport)}
      />
    </>
  );
}
