import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { space } from '@/constants/theme';
import { NOTHING_SAVED, unreadWords } from '@/services/ask/wording';
import { useServices } from '@/store/context';
import { openNote, useSubscribersOnly } from '@/store/navigation';
import { reportFailure, showToast } from '@/store/toasts';
import type { Answer } from '@/types/assistant';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { SectionLabel } from '../common/SectionLabel';
import { ReplyBubble } from './Bubbles';
import { SourceCard } from './SourceCard';
import { isOnlyCards, Statements } from './Statements';

interface Props {
  answer: Answer;
  /** The question as it was put, and the answer as plain words. */
  said: string;
  text: string;
  onOpen?(): void;
}

function Answered({ answer, text }: Props) {
  const { systemUi } = useServices().device;
  async function copy() {
    await systemUi.copyText(text);
    showToast({ text: 'Answer copied', tone: 'done' });
  }
  return (
    <ReplyBubble>
      <View style={styles.row}>
        <View style={styles.words}>
          <Statements answer={answer} />
        </View>
        <IconButton
          label="Copy the answer"
          icon="copy-outline"
          tone="quiet"
          iconColor={colors.textFaint}
          onPress={copy}
          style={styles.copy}
        />
      </View>
    </ReplyBubble>
  );
}

function NothingSaved({ answer: { unread }, said, onOpen }: Props) {
  const { notes, device } = useServices();
  const subscribersOnly = useSubscribersOnly();
  // With one id, a second tap opens the note that the first one made.
  const [id] = useState(device.newId);
  async function save() {
    const saved = await notes.create({ id, kind: 'note', body: `${said}\n` });
    if (!reportFailure(saved)) return;
    onOpen?.();
    openNote(saved.value);
  }
  return (
    <ReplyBubble edge={colors.violet}>
      <AppText>{NOTHING_SAVED}</AppText>
      {unread > 0 && <AppText variant="secondary">{unreadWords(unread)}.</AppText>}
      <Chip
        label="Save as a note"
        icon="add"
        onPress={subscribersOnly(save)}
        style={styles.offer}
      />
    </ReplyBubble>
  );
}

function KeywordsOnly({ answer: { notice } }: Props) {
  return (
    <ReplyBubble edge={colors.gold}>
      <AppText variant="strong">{notice?.title}</AppText>
      <AppText variant="secondary">{notice?.message}</AppText>
    </ReplyBubble>
  );
}

const OUTCOMES = {
  answered: { Lead: Answered, label: null },
  nothing: { Lead: NothingSaved, label: 'Closest notes' },
  keywords: { Lead: KeywordsOnly, label: 'Best matches' },
};

export function AnswerView(props: Props) {
  const { answer, onOpen } = props;
  const { Lead, label } = OUTCOMES[answer.outcome];
  const isCited = answer.outcome === 'answered' && !isOnlyCards(answer);
  const cards = [...answer.sources, ...answer.close];
  return (
    <>
      <Lead {...props} />
      {label && cards.length > 0 && <SectionLabel>{label}</SectionLabel>}
      {cards.map((source, place) => (
        <SourceCard
          key={place}
          source={source}
          place={isCited ? place : undefined}
          onOpen={onOpen}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  words: { flex: 1, gap: space.sm },
  copy: { marginVertical: -space.md, marginRight: -space.md },
  offer: { alignSelf: 'flex-start' },
});
