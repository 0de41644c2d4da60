import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { size, space } from '@/constants/theme';
import { useServices } from '@/store/context';
import { useLive } from '@/store/live';
import { useIsSubscribed } from '@/store/navigation';
import type { PlanId } from '@/types/billing';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { Screen, ScreenBody } from '../common/Screen';
import { PaywallPitch } from './PaywallPitch';
import { PLAN_WORDS, PlanCard } from './PlanCard';
import { TermsSheet } from './TermsSheet';

/** `onDone` runs when it is closed, and as soon as there is a subscription. */
export function Paywall({ onDone }: { onDone(): void }) {
  const { subscription } = useServices();
  const [chosenId, setChosenId] = useState<PlanId>('yearly');
  const [isShort, setIsShort] = useState(false);
  const [showsTerms, setShowsTerms] = useState(false);
  const offer = useLive(['plans'], subscription.getPlans, { follows: 'nothing' });
  const order = useMutation({
    mutationFn: (what: PlanId | 'restore') =>
      what === 'restore' ? subscription.restore() : subscription.purchase(what),
  });

  const isSubscribed = useIsSubscribed();
  const finish = useEffectEvent(onDone);
  useEffect(() => {
    if (isSubscribed) finish();
  }, [isSubscribed]);

  const plans = offer.data?.ok ? offer.data.value : [];
  const chosen = plans.find(({ id }) => id === chosenId) ?? plans[0];
  const setback = order.data?.ok === false ? order.data : null;

  return (
    <Screen>
      <ScreenBody
        onLayout={({ nativeEvent }) => setIsShort(nativeEvent.layout.height < size.shortScreen)}
      >
        <PaywallPitch isCompact={isShort} />
        <IconButton label="Close" icon="close" onPress={onDone} style={styles.close} />
        {!offer.data && <ActivityIndicator aria-label="Loading prices" color={colors.violetText} />}
        {offer.data?.ok === false && (
          <Banner tone="failed" message={offer.data.message}>
            <Chip label="Try again" onPress={() => offer.refetch()} />
          </Banner>
        )}
        <View role="radiogroup" aria-label="Plan" style={styles.plans}>
          {plans.map((plan) => (
            <PlanCard
              key={plan.id}
              plan={plan}
              isChosen={plan === chosen}
              onPress={() => setChosenId(plan.id)}
            />
          ))}
        </View>
        {setback && (
          <Banner tone={SETBACK_TONES[setback.reason] ?? 'failed'} message={setback.message} />
        )}
        {chosen && (
          <>
            <Button
              label={
                chosen.trialDays > 0 ? `Start ${chosen.trialDays}-day free trial` : 'Subscribe'
              }
              busy={order.isPending && order.variables !== 'restore'}
              disabled={order.isPending}
              onPress={() => order.mutate(chosen.id)}
            />
            <AppText variant="secondary" centered>
              {`${chosen.trialDays > 0 ? 'Then renews' : 'Renews'} at ${chosen.price} a ${PLAN_WORDS[chosen.id].period} until you cancel.`}
            </AppText>
          </>
        )}
        <View style={styles.smallPrint}>
          <Button
            label="Restore"
            tone="quiet"
            busy={order.isPending && order.variables === 'restore'}
            disabled={order.isPending}
            onPress={() => order.mutate('restore')}
          />
          <Button label="Terms and privacy" tone="quiet" onPress={() => setShowsTerms(true)} />
        </View>
      </ScreenBody>
      {showsTerms && <TermsSheet onClose={() => setShowsTerms(false)} />}
    </Screen>
  );
}

const SETBACK_TONES: Record<string, 'info' | 'waiting'> = {
  pending: 'waiting',
  cancelled: 'info',
  nothingToRestore: 'info',
};

const styles = StyleSheet.create({
  close: { position: 'absolute', top: space.md, right: space.lg },
  smallPrint: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -space.sm,
  },
  plans: { gap: space.sm, marginBottom: space.sm },
});
