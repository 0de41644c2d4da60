import { throttle } from 'es-toolkit/function';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastContainer from 'react-native-toast-notifications';
import { colors } from '@/constants/colors';
import { size, space } from '@/constants/theme';
import { toasts, type ToastMessage } from '@/store/toasts';
import { AppText } from './AppText';
import { Card } from './Card';
import { Chip } from './Chip';
import { Icon } from './Icon';

const GLANCE_MS = 3000;
/** Time to read a cause, or to reach Undo. */
const READ_MS = 7000;
/** The library adds a toast a frame late, and until then it cannot be replaced. */
const SPACING_MS = 250;

function ToastCard({ text, tone, action, hide }: ToastMessage & { hide(): void }) {
  const isFailure = tone === 'failed';
  return (
    <Card role="alert" style={styles.toast}>
      <Icon
        name={isFailure ? 'alert-circle-outline' : 'checkmark'}
        color={isFailure ? colors.red : colors.green}
      />
      <AppText variant="control" style={styles.text}>
        {text}
      </AppText>
      {action && (
        <Chip
          label={action.label}
          selected
          onPress={() => {
            hide();
            action.run();
          }}
        />
      )}
    </Card>
  );
}

/** Shows what `showToast` sends, below the header so that it covers no input or tab. */
export function Toaster() {
  const container = useRef<ToastContainer>(null);
  const { top } = useSafeAreaInsets();
  useEffect(
    () =>
      toasts.subscribe(
        throttle((message: ToastMessage) => {
          AccessibilityInfo.announceForAccessibility(message.text);
          container.current?.hideAll();
          container.current?.show(message.text, {
            duration: message.action || message.tone === 'failed' ? READ_MS : GLANCE_MS,
            data: message,
          });
        }, SPACING_MS),
      ),
    [],
  );
  return (
    <ToastContainer
      ref={container}
      placement="top"
      renderToast={({ data, onHide }) => <ToastCard {...(data as ToastMessage)} hide={onHide} />}
      offsetTop={top + size.header}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: space.xs,
    paddingVertical: space.xs,
    borderColor: colors.violet,
    backgroundColor: colors.raised,
  },
  text: { flex: 1, paddingVertical: space.xs },
});
