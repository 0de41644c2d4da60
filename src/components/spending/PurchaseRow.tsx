import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { KIND_LOOKS } from '@/constants/looks';
import { space } from '@/constants/theme';
import { moneyText } from '@/services/spending/money';
import { dayAndTime } from '@/services/text/times';
import { useServices } from '@/store/context';
import type { Purchase } from '@/types/spending';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';

interface Props {
  purchase: Purchase & { mayBeDouble?: boolean };
  onPress?(): void;
}

export function PurchaseRow({ purchase, onPress }: Props) {
  const { merchant, paidAt, card, mayBeDouble } = purchase;
  const now = useServices().device.clock.now();
  const warning = mayBeDouble
    ? 'Possibly logged twice'
    : paidAt > now && 'Not counted until its date';
  return (
    <Card onPress={onPress} style={styles.row}>
      <IconTile {...KIND_LOOKS.purchase} />
      <View style={styles.words}>
        <View style={styles.heading}>
          <AppText variant="strong" numberOfLines={1} style={styles.merchant}>
            {merchant}
          </AppText>
          <AppText variant="amount">{moneyText(purchase)}</AppText>
        </View>
        <AppText variant="secondary" numberOfLines={1}>
          {dayAndTime(paidAt, now)}
          {card && ` · ${card}`}
        </AppText>
        {warning && (
          <AppText variant="secondary" color={colors.gold}>
            {warning}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  merchant: { flexGrow: 1, flexBasis: '35%' },
});
