import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ASK } from '@/constants/ask';
import { colors } from '@/constants/colors';
import { size, space } from '@/constants/theme';
import { AppText } from '../common/AppText';

export function QuestionBubble({ text }: { text: string }) {
  return (
    <View style={[styles.bubble, styles.question]}>
      <AppText selectable>{text}</AppText>
    </View>
  );
}

export function ReplyBubble({
  edge = colors.cyan,
  children,
}: {
  edge?: string;
  children: ReactNode;
}) {
  return <View style={[styles.bubble, styles.reply, { borderLeftColor: edge }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bubble: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + space.hair,
    borderRadius: ASK.bubbleRadius,
  },
  question: {
    alignSelf: 'flex-end',
    maxWidth: ASK.bubbleWidth,
    borderBottomRightRadius: ASK.tailRadius,
    backgroundColor: colors.violet,
  },
  reply: {
    gap: space.xs,
    borderTopLeftRadius: ASK.tailRadius,
    borderWidth: size.line,
    borderLeftWidth: ASK.answerEdge,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
});
