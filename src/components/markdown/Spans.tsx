import { use } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colors, faded } from '@/constants/colors';
import { CODE_TEXT } from '@/constants/notes';
import { fonts, opacity } from '@/constants/theme';
import type { Services } from '@/services/createServices';
import { findHeading } from '@/services/editor/headings';
import type { Span, SpanLink } from '@/services/editor/spans';
import { useServices } from '@/store/context';
import { openNote } from '@/store/navigation';
import { quoted } from '@/store/notes';
import { showToast } from '@/store/toasts';
import type { TextRange } from '@/types/note';
import { Marked } from '../common/Marked';
import { ReadingContext } from './reading';

/** Notes can come from anyone, so a link may not start an action in this app or another. */
const SAFE_ADDRESS = /^(https?|mailto|tel):/i;

async function follow(
  { links, notes, device }: Services,
  { target, isRemote }: SpanLink,
  path: string,
) {
  const refuse = (text: string) => showToast({ text, tone: 'failed' });
  if (!isRemote) {
    const note = await links.resolve(target, path);
    if (!note) return refuse(`There is no note called ${quoted(target)}.`);
    const heading = target.split('#').slice(1).at(-1);
    const range = heading
      ? findHeading((await notes.get(note.id))?.body ?? '', heading)
      : undefined;
    return range || note.path !== path ? openNote(note, { range }) : undefined;
  }
  if (!SAFE_ADDRESS.test(target)) return refuse('Only web, mail and phone links can be opened.');
  await device.systemUi
    .openUrl(target)
    .catch(() => refuse('No app on this phone opens that link.'));
}

function marksIn(span: Span, highlight?: TextRange): TextRange[] {
  if (!highlight) return [];
  const start = Math.max(0, highlight.start - span.start);
  const end = Math.min(span.text.length, highlight.end - span.start);
  return start < end ? [{ start, end }] : [];
}

/** Styled words and links. It goes inside an `AppText`. */
export function Spans({ spans }: { spans: Span[] }) {
  const services = useServices();
  const { path, highlight } = use(ReadingContext);
  return spans.map(({ link, ...span }, place) => (
    <Text
      key={place}
      role={link && 'link'}
      onPress={link && (() => follow(services, link, path))}
      style={[span.styles.map((style) => styles[style]), link && styles.link]}
    >
      <Marked text={span.text} marks={marksIn(span, highlight)} />
    </Text>
  ));
}

const styles = StyleSheet.create({
  strong: { fontFamily: fonts.sansBold },
  em: { fontFamily: fonts.sansItalic },
  del: { textDecorationLine: 'line-through', color: colors.textSoft },
  highlight: { color: colors.gold, backgroundColor: faded(colors.gold, opacity.tint) },
  code: { ...CODE_TEXT, backgroundColor: colors.selected },
  link: { color: colors.violetText, textDecorationLine: 'underline' },
});
