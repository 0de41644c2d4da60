import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { colors } from '@/constants/colors';
import { NOTE_TEXT } from '@/constants/notes';
import { BAR_TEXT_SCALE, size, space } from '@/constants/theme';
import {
  caretAt,
  continueList,
  insertLink,
  styleLines,
  type Typing,
} from '@/services/editor/typing';
import { useServices } from '@/store/context';
import { quoted } from '@/store/notes';
import { showToast } from '@/store/toasts';
import type { NoteSummary, TextRange } from '@/types/note';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { BareInput } from '../common/TextField';
import { NameChips } from '../notes/NameChips';
import { NotePicker } from '../notes/NotePicker';
import { FormatBar } from './FormatBar';

interface Props {
  note: NoteSummary | null;
  text: string;
  hasTitle: boolean;
  /** Where the caret starts. */
  startAt: number;
  onChange(text: string): void;
}

export function Writing({ note, text, hasTitle, startAt, onChange }: Props) {
  const { links } = useServices();
  const input = useRef<TextInput>(null);
  const selection = useRef(caretAt(startAt));
  // iOS reports the caret's move before the text's change, and the key before both.
  const returnPressedAt = useRef(-1);
  // The input keeps its own selection, except just after an edit made here.
  const [placed, setPlaced] = useState<TextRange | undefined>(caretAt(startAt));
  const [isLinking, setIsLinking] = useState(false);

  useEffect(() => (isLinking ? input.current?.blur() : input.current?.focus()), [isLinking]);

  // iOS does not report a caret placed from here, and one that is held cannot be moved by touch.
  useEffect(() => {
    const frame = requestAnimationFrame(() => setPlaced(undefined));
    return () => cancelAnimationFrame(frame);
  }, [placed]);

  function apply(typing: Typing) {
    selection.current = typing.selection;
    setPlaced(typing.selection);
    onChange(typing.text);
    input.current?.focus();
  }

  function type(typed: string) {
    const continued =
      continueList(text, typed, returnPressedAt.current) ??
      continueList(text, typed, selection.current.start);
    returnPressedAt.current = -1;
    if (continued) return apply(continued);
    setPlaced(undefined);
    onChange(typed);
  }

  async function link(to: NoteSummary) {
    const typing = { text, selection: selection.current };
    const markup = await links.markupFor(to, { path: note?.path ?? '', body: text });
    if (markup) apply(insertLink(typing, markup, hasTitle));
    else showToast({ text: `Already linked to ${quoted(to.title)}` });
  }

  return (
    <>
      <Card style={styles.page}>
        <View style={styles.caption}>
          <Icon name="document-text-outline" color={colors.violetText} size={size.iconSmall} />
          <AppText
            variant={note ? 'amount' : 'secondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            style={styles.title}
          >
            {note?.title ?? 'The first line is the title'}
          </AppText>
        </View>
        <BareInput
          ref={input}
          aria-label="Note"
          placeholder="Write something down"
          multiline
          autoFocus={startAt === 0}
          value={text}
          selection={placed}
          onChangeText={type}
          onKeyPress={({ nativeEvent }) => {
            if (nativeEvent.key === 'Enter') returnPressedAt.current = selection.current.start;
          }}
          onSelectionChange={({ nativeEvent }) => {
            selection.current = nativeEvent.selection;
          }}
          style={styles.input}
        />
      </Card>
      <View style={styles.foot}>
        {note && <NameChips note={note} />}
        <FormatBar
          onStyle={(style) => apply(styleLines({ text, selection: selection.current }, style))}
          onLink={() => setIsLinking(true)}
        />
      </View>
      {isLinking && (
        <NotePicker fromId={note?.id} onPick={link} onClose={() => setIsLinking(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    marginHorizontal: space.lg,
    marginVertical: space.sm,
    padding: 0,
    overflow: 'hidden',
  },
  caption: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderBottomWidth: size.line,
    borderBottomColor: colors.border,
  },
  title: { flex: 1 },
  input: {
    ...NOTE_TEXT,
    flex: 1,
    padding: space.md,
    textAlignVertical: 'top',
  },
  foot: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
