import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { space } from '@/constants/theme';
import { counted } from '@/services/text/counted';
import type { Plan, PlanId } from '@/types/billing';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

export const PLAN_WORDS: Record<PlanId, { name: string; period: string }> = {
  yearly: { name: 'Yearly', period: 'year' },
  monthly: { name: 'Monthly', period: 'month' },
};

export function PlanCard({
  plan,
  isChosen,
  onPress,
}: {
  plan: Plan;
  isChosen: boolean;
  onPress(): void;
}) {
  const { name, period } = PLAN_WORDS[plan.id];
  return (
    <Card
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.card, isChosen && styles.chosen]}
    >
      <View>
        <AppText variant="strong">{name}</AppText>
        {plan.trialDays > 0 && (
          <AppText variant="secondary">{counted(plan.trialDays, 'day')} free</AppText>
        )}
      </View>
      <AppText variant="amount">{`${plan.price} / ${period}`}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.lg,
  },
  chosen: { borderColor: colors.cyanEdge, backgroundColor: colors.selected },
});
