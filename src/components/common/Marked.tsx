import { Fragment } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colors } from '@/constants/colors';
import type { MarkedText } from '@/types/note';

/** Text with its matches highlighted. It goes inside an `AppText`. */
export function Marked({ text, marks }: MarkedText) {
  return (
    <>
      {marks.map(({ start, end }, place) => (
        <Fragment key={start}>
          {text.slice(marks[place - 1]?.end ?? 0, start)}
          <Text style={styles.mark}>{text.slice(start, end)}</Text>
        </Fragment>
      ))}
      {text.slice(marks.at(-1)?.end ?? 0)}
    </>
  );
}

const styles = StyleSheet.create({
  mark: { color: colors.text, backgroundColor: colors.highlight },
});
