import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useEntry } from '@/store/context';
import { AppText } from '../common/AppText';
import { FormSheet } from '../common/FormSheet';
import { TextField } from '../common/TextField';

export function NewPurchaseSheet({ onClose }: { onClose(): void }) {
  const { services, DatePicker } = useEntry();
  const { device, spending } = services;
  const [blank] = useState(() => ({
    merchant: '',
    amount: '',
    currency: device.locale().currency ?? '',
    card: '',
    date: new Date(device.clock.now()),
  }));
  const [payment, setPayment] = useState(blank);
  const change = (changes: Partial<typeof blank>) =>
    setPayment((before) => ({ ...before, ...changes }));

  return (
    <FormSheet
      title="New purchase"
      fields={['amount', 'currency', 'merchant', 'card']}
      isChanged={payment !== blank}
      save={() => spending.logPayment({ ...payment, date: payment.date.toISOString() })}
      onClose={onClose}
    >
      {(errorOf) => (
        <View style={styles.form}>
          <View style={styles.pair}>
            <TextField
              label="Amount"
              inputMode="decimal"
              autoFocus
              onChangeText={(amount) => change({ amount })}
              error={errorOf('amount')}
              style={styles.amount}
            />
            <TextField
              label="Currency"
              defaultValue={blank.currency}
              autoCapitalize="characters"
              autoCorrect={false}
              onChangeText={(currency) => change({ currency })}
              error={errorOf('currency')}
              style={styles.currency}
            />
          </View>
          <TextField
            label="Merchant"
            autoCapitalize="words"
            onChangeText={(merchant) => change({ merchant })}
            error={errorOf('merchant')}
          />
          <View style={styles.field}>
            <AppText variant="capitals">Date and time</AppText>
            <DatePicker
              label="Date and time"
              value={payment.date}
              onChange={(date) => change({ date })}
            />
          </View>
          <TextField
            label="Card name (optional)"
            autoCapitalize="words"
            onChangeText={(card) => change({ card })}
            error={errorOf('card')}
          />
        </View>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md },
  field: { gap: space.xs },
  pair: { flexDirection: 'row', gap: space.sm },
  amount: { flex: 3 },
  currency: { flex: 2 },
});
