import { StyleSheet, View } from 'react-native';
import { ASK } from '@/constants/ask';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/theme';
import { AppText } from '../common/AppText';

/** The number that ties a statement to its source card. It can stand inside a line of text. */
export function Citation({ place }: { place: number }) {
  return (
    <View style={styles.badge}>
      <AppText variant="moment" color={colors.violetText} centered>
        {place + 1}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: ASK.citation,
    paddingHorizontal: space.xs,
    borderRadius: radius.mark,
    backgroundColor: colors.borderStrong,
  },
});
