import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }) {
  return (
    <AppText variant="capitals" role="heading" aria-level={2} style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { marginTop: space.sm } });
