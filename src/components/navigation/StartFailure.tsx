import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { space } from '@/constants/theme';
import { AppText } from '../common/AppText';

export function StartFailure({ message }: { message: string }) {
  return (
    <View role="alert" style={styles.screen}>
      <AppText variant="heading" centered>
        Starkept could not start
      </AppText>
      <AppText color={colors.textSoft} centered>
        {message} Your notes are unchanged. Close Starkept and open it again.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
    backgroundColor: colors.ground,
  },
});
