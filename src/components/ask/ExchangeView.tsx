import { memo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { space } from '@/constants/theme';
import { wentWrong } from '@/services/assistant/refusal';
import { counted } from '@/services/text/counted';
import type { Exchange } from '@/types/assistant';
import { AppText } from '../common/AppText';
import { Rise } from '../common/Rise';
import { AnswerView } from './AnswerView';
import { QuestionBubble, ReplyBubble } from './Bubbles';
import { DoneCard } from './DoneCard';

interface Props {
  exchange: Exchange;
  /** Called before a card leads to another screen. */
  onOpen?(): void;
}

function Working({ reading }: Pick<Exchange, 'reading'>) {
  return (
    <ReplyBubble edge={colors.gold}>
      <View style={styles.row}>
        <ActivityIndicator color={colors.gold} aria-hidden />
        <View style={styles.fill}>
          <AppText>
            {reading.length > 0
              ? `Reading ${counted(reading.length, 'note')}…`
              : 'Searching your notes…'}
          </AppText>
          {reading.length > 0 && (
            <AppText variant="secondary" numberOfLines={1}>
              {reading.map(({ title }) => title).join(' · ')}
            </AppText>
          )}
        </View>
      </View>
    </ReplyBubble>
  );
}

function Outcome({ exchange, onOpen }: Props) {
  const { said, reading, reply } = exchange;
  if (!reply) return <Working reading={reading} />;
  const { answer, text, failure } = reply;
  if (answer) return <AnswerView answer={answer} said={said} text={text} onOpen={onOpen} />;
  if (!failure && (reply.note || reply.did === 'listen')) {
    return <DoneCard exchange={exchange} reply={reply} onOpen={onOpen} />;
  }
  return (
    <ReplyBubble edge={failure && (wentWrong(reply) ? colors.red : colors.violet)}>
      <AppText selectable>{text}</AppText>
    </ReplyBubble>
  );
}

/** What the user said, and what came of it. */
export const ExchangeView = memo(function ExchangeView(props: Props) {
  return (
    <Rise style={styles.column}>
      <QuestionBubble text={props.exchange.said} />
      <Outcome {...props} />
    </Rise>
  );
});

const styles = StyleSheet.create({
  column: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
});
