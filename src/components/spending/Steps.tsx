import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { space } from '@/constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

export function Steps({ steps }: { steps: string[] }) {
  return (
    <Card role="list" style={styles.steps}>
      {steps.map((step, place) => (
        <View key={step} role="listitem" style={styles.step}>
          <AppText variant="amount" color={colors.violetText}>
            {place + 1}
          </AppText>
          <AppText style={styles.words}>{step}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { gap: space.md, padding: space.lg },
  step: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});
