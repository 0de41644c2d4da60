import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import type { IconName } from '@/constants/looks';
import { size, space } from '@/constants/theme';
import { Beacon } from '../beacon/Beacon';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';

interface Props {
  /** Without one, the beacon is the picture. */
  icon?: IconName;
  title: string;
  message?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props) {
  return (
    <View style={styles.middle}>
      {icon ? <IconTile icon={icon} color={colors.violetText} /> : <Beacon />}
      <AppText variant="heading" centered style={styles.column}>
        {title}
      </AppText>
      {!!message && (
        <AppText color={colors.textSoft} centered style={styles.column}>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

/** Stands where a `useLive` result has no data yet: it is loading, or it failed. */
export function NotLoaded({ query }: { query: { isError: boolean; refetch(): unknown } }) {
  if (!query.isError) {
    return (
      <ActivityIndicator aria-label="Loading" color={colors.violetText} style={styles.middle} />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="This could not be loaded"
      message="The phone’s storage did not respond. Your notes are unchanged."
    >
      <Button label="Try again" tone="plain" onPress={() => query.refetch()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  column: { maxWidth: size.column },
});
