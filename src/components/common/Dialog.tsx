import { ScrollView, StyleSheet } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, size, space } from '@/constants/theme';
import { useDialog } from '@/store/dialogs';
import { AppText } from './AppText';
import { Button } from './Button';
import { Layer } from './Layer';
import { Rise } from './Rise';

/** Shows what `choose` and `confirm` ask. */
export function Dialog() {
  const { open } = useDialog();
  if (!open) return null;
  const { title, message, choices, cancelLabel = 'Cancel', answer } = open;
  const cancel = () => answer(null);
  return (
    <Layer label={title} onClose={cancel} style={styles.layer}>
      <Rise style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText color={colors.textSoft} style={styles.message}>
            {message}
          </AppText>
          {choices.map(({ value, label, destructive }, place) => (
            <Button
              key={value}
              label={label}
              tone={destructive ? 'destructive' : place === 0 ? 'primary' : 'plain'}
              onPress={() => answer(value)}
            />
          ))}
          <Button label={cancelLabel} tone="quiet" onPress={cancel} />
        </ScrollView>
      </Rise>
    </Layer>
  );
}

const styles = StyleSheet.create({
  layer: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: size.header,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    borderRadius: radius.bar,
    borderWidth: size.line,
    borderColor: colors.borderStrong,
    backgroundColor: colors.raised,
  },
  content: { gap: space.sm, padding: space.xl, paddingBottom: space.md },
  message: { marginBottom: space.sm },
});
