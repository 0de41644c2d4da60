import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { space } from '@/constants/theme';
import { moneyText } from '@/services/spending/money';
import type { Total } from '@/services/spending/purchaseTable';
import { counted } from '@/services/text/counted';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

function TotalCard({
  label,
  totals,
  currency,
}: {
  label: string;
  totals: Total[];
  currency: string;
}) {
  const [main = { minor: 0, currency }, ...others] = totals;
  const count = totals.reduce((sum, total) => sum + total.count, 0);
  return (
    <Card role="group" aria-label={label} style={styles.card}>
      <AppText variant="capitals">{label}</AppText>
      <AppText variant="display">{moneyText(main)}</AppText>
      {others.map((total) => (
        <AppText key={total.currency} variant="amount" color={colors.violetText}>
          {moneyText(total)}
        </AppText>
      ))}
      <AppText variant="secondary" style={styles.count}>
        {counted(count, 'purchase')}
      </AppText>
    </Card>
  );
}

interface Props {
  week: Total[];
  month: Total[];
  /** For a total of nothing. */
  currency: string;
}

export function Totals({ week, month, currency }: Props) {
  return (
    <View style={styles.totals}>
      <TotalCard label="This week" totals={week} currency={currency} />
      <TotalCard label="This month" totals={month} currency={currency} />
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  card: { flexGrow: 1, flexShrink: 1, gap: space.hair },
  count: { marginTop: 'auto' },
});
