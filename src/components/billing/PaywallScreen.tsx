import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBillingErrorMessage, useOffer, type Offer } from '../../hooks/billing/useBilling';
import { useTier } from '../../hooks/billing/useEntitlements';
import { useTierStatus } from '../../hooks/billing/useTierStatus';
import { BillingError } from '../../services/device/billing';
import { spacing, useIsShortWindow } from '../../theme';
import { LIMITS } from '../../utils/limits';
import { navigateBack } from '../../utils/navigation';
import type { PaywallReason } from '../../utils/paywall';
import { LegalLinks } from '../legal/LegalLinks';
import { Badge, Banner, Button, Header, QueryContent, Screen, Text } from '../ui';
import { BenefitList } from './BenefitList';
import { PurchaseOptions } from './PurchaseOptions';
import { TypeInsteadButton } from './TypeInsteadButton';

const MESSAGES_BY_REASON: Record<PaywallReason, string> = {
  dictationLimit: `You’ve used your ${LIMITS.freeDictationCount} free dictations. Pro has no limit.`,
  recipeLimit: `A free cookbook is full at ${LIMITS.freeRecipeCount} recipes. Pro has room for them all.`,
  planner: 'Planning your week is part of Pro.',
  household: 'Hosting a household is part of Pro.',
};

const CONFIRMATIONS_BY_TIER = {
  trial: 'There is nothing to pay or cancel. The trial ends by itself.',
  pro: 'To change or cancel your subscription, open the subscription settings of your store account.',
};

export function PaywallScreen({ reason }: { reason?: PaywallReason }): ReactElement {
  const tier = useTier();
  const [initialTier] = useState(tier);
  const { name, detail } = useTierStatus();
  const offerQuery = useOffer();
  const { error } = offerQuery;
  const isUnavailable = error instanceof BillingError && error.reason === 'unavailable';
  const benefitList = (!error || isUnavailable) && <BenefitList />;
  const isShortWindow = useIsShortWindow();

  function renderOffer(offer: Offer): ReactElement {
    if (tier === 'free' || (tier === 'trial' && initialTier === 'trial')) {
      return <PurchaseOptions offer={offer} />;
    }
    return (
      <>
        <Banner
          icon="checkmark-circle-outline"
          title="You have everything in Pro"
          message={CONFIRMATIONS_BY_TIER[tier]}
        />
        <Button label="Done" onPress={navigateBack} />
      </>
    );
  }

  return (
    <Screen header={<Header backVariant="close" />} contentStyle={styles.content}>
      <View style={styles.introduction}>
        <Text role="heading" variant="display" align="center">
          Tellspoon Pro
        </Text>
        <Text align="center">
          {reason && tier === 'free'
            ? MESSAGES_BY_REASON[reason]
            : 'Room for every dish you know, and everyone you cook with.'}
        </Text>
        {detail && <Badge label={`${name} · ${detail}`} tone="warning" />}
      </View>
      {reason === 'dictationLimit' && <TypeInsteadButton />}
      {!isShortWindow && benefitList}
      {isUnavailable ? (
        <Banner
          title={getBillingErrorMessage(error)}
          message="Everything in the free plan keeps working."
        />
      ) : (
        <QueryContent query={offerQuery} formatError={getBillingErrorMessage}>
          {renderOffer}
        </QueryContent>
      )}
      {isShortWindow && benefitList}
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: spacing.sm },
  introduction: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.md },
});
