import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import type { WaitingShare } from '@/services/capture/shares/waiting';
import { useServices } from '@/store/context';
import { confirm } from '@/store/dialogs';
import { useIsSubscribed } from '@/store/navigation';
import { reportFailure } from '@/store/toasts';
import type { Note } from '@/types/note';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { SharePreview } from './SharePreview';

interface Props {
  share: WaitingShare;
  othersWaiting: number;
  onSaved(notes: Note[]): void;
  /** Leaves it waiting until there is a subscription. */
  onPutOff(): void;
}

function SaveForm({ share, onSaved }: Pick<Props, 'share' | 'onSaved'>) {
  const { shares } = useServices().capture;
  const [firstComment] = useState(share.comment);
  const [isSaving, setIsSaving] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  async function save() {
    if (isSaving) return;
    setIsSaving(true);
    const saved = await shares.save(share.id);
    setIsSaving(false);
    if (saved.ok) onSaved(saved.value);
    else setProblem(saved.message);
  }

  return (
    <>
      <TextField
        label="Add a comment (optional)"
        icon="create-outline"
        defaultValue={firstComment}
        onChangeText={(comment) => shares.setComment(share.id, comment)}
        onSubmitEditing={save}
        enterKeyHint="done"
      />
      {!!problem && <Banner tone="failed" title="Not saved yet" message={problem} />}
      <Button label="Save" busy={isSaving} onPress={save} style={styles.main} />
    </>
  );
}

export function ShareSheet({ share, othersWaiting, onSaved, onPutOff }: Props) {
  const { shares } = useServices().capture;
  const isSubscribed = useIsSubscribed();
  const hasContent = !!share.text.trim() || share.files.some(({ problem }) => !problem);
  const discard = async () => reportFailure(await shares.discard(share.id));

  async function close() {
    if (hasContent && !isSubscribed) return onPutOff();
    const isSure =
      !share.comment.trim() ||
      (await confirm({
        title: 'Discard this?',
        message: 'It has not been saved, and what you typed will be lost.',
        label: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (isSure) await discard();
  }

  return (
    <Sheet title={hasContent ? 'Save to Starkept' : 'Nothing was saved'} onClose={close}>
      <SharePreview share={share} />
      {hasContent && isSubscribed && <SaveForm share={share} onSaved={onSaved} />}
      {hasContent && !isSubscribed && (
        <>
          <Banner
            tone="waiting"
            message="Starkept is read-only without a subscription. This will wait here until you have one."
          />
          <Button label="See plans" onPress={() => router.push('/paywall')} style={styles.main} />
          <Button label="Discard" tone="quiet" onPress={discard} />
        </>
      )}
      {othersWaiting > 0 && (
        <AppText variant="time" centered>
          {othersWaiting} more waiting
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ main: { marginTop: space.sm } });
