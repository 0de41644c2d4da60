import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ASK } from '@/constants/ask';
import { colors, faded } from '@/constants/colors';
import type { IconName } from '@/constants/looks';
import { opacity, radius, size, space } from '@/constants/theme';
import type { Talk } from '@/store/voice';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { BareInput } from '../common/TextField';
import { Touchable, type TouchableProps } from '../common/Touchable';

const BUTTONS = {
  Speak: { icon: 'mic-outline', ink: colors.cyan, fill: colors.selected },
  Send: { icon: 'arrow-up', ink: colors.text, fill: colors.violet },
  Stop: { icon: 'stop', ink: colors.text, fill: colors.violet },
  'Cancel dictation': { icon: 'close', ink: colors.textSoft, fill: colors.selected },
  'Done speaking': { icon: 'arrow-up', ink: colors.ground, fill: colors.cyan },
} satisfies Record<string, { icon: IconName; ink: string; fill: string }>;

function RoundButton({ label, ...rest }: TouchableProps & { label: keyof typeof BUTTONS }) {
  const { icon, ink, fill } = BUTTONS[label];
  return (
    <Touchable {...rest} aria-label={label} style={styles.target}>
      <View style={[styles.disc, { backgroundColor: fill }]}>
        <Icon name={icon} color={ink} />
      </View>
    </Touchable>
  );
}

interface Props {
  talk: Talk;
  text: string;
  placeholder?: string;
  onChangeText(text: string): void;
  onSend(): void;
  onSpeak(): void;
  /** An answer is under way. */
  isWorking: boolean;
}

export function Composer({
  talk,
  text,
  placeholder = 'Ask or remember…',
  onChangeText,
  onSend,
  onSpeak,
  isWorking,
}: Props) {
  const [isFocused, setIsFocused] = useState(false);
  const hasText = text.trim() !== '';
  if (talk.isListening) return <DictationBar {...talk} />;
  return (
    <View style={[styles.bar, isFocused && styles.focused]}>
      <BareInput
        aria-label="Ask or remember"
        placeholder={placeholder}
        value={text}
        onChangeText={onChangeText}
        enterKeyHint="send"
        onSubmitEditing={() => hasText && onSend()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.words}
      />
      <RoundButton
        label="Speak"
        onPress={() => {
          setIsFocused(false);
          onSpeak();
        }}
      />
      {(isWorking || talk.phase === 'speaking') && !hasText ? (
        <RoundButton label="Stop" onPress={talk.stop} />
      ) : (
        <RoundButton label="Send" disabled={!hasText} onPress={onSend} />
      )}
    </View>
  );
}

/** Takes the composer's place while the microphone is on, and shows the words as they come. */
function DictationBar({ words, phase, finish, hush }: Talk) {
  const isOpen = phase === 'listening';
  const latest =
    words.length > ASK.dictatedCharacters ? `…${words.slice(-ASK.dictatedCharacters)}` : words;
  return (
    <View style={[styles.bar, styles.live]}>
      <AppText color={words ? colors.text : colors.cyan} style={styles.heard}>
        {latest || (isOpen ? 'Listening…' : 'One moment…')}
      </AppText>
      <RoundButton label="Cancel dictation" onPress={hush} />
      <RoundButton label="Done speaking" disabled={!isOpen} onPress={finish} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.hair,
    padding: space.xs,
    paddingLeft: space.lg,
    borderRadius: radius.sheet,
    borderWidth: size.line,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.violetText },
  live: {
    borderColor: colors.cyanEdge,
    boxShadow: [
      { offsetX: 0, offsetY: 0, blurRadius: space.lg, color: faded(colors.cyan, opacity.tint) },
    ],
  },
  words: { flex: 1, minWidth: 0, minHeight: size.target },
  heard: { flex: 1, paddingVertical: space.sm },
  target: { alignItems: 'center' },
  disc: {
    width: ASK.inputButton,
    height: ASK.inputButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
