import { monthsInYear } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  usePurchase,
  useRestorePurchases,
  useStartTrial,
  type Offer,
} from '../../hooks/billing/useBilling';
import { useIsPaid } from '../../hooks/billing/useEntitlements';
import type { Product } from '../../services/device/billing';
import { spacing } from '../../theme';
import { TRIAL_DAY_COUNT } from '../../utils/entitlements';
import { Button, Text } from '../ui';
import { formatPrice, ProductOption } from './ProductOption';

export function PurchaseOptions({ offer }: { offer: Offer }): ReactElement {
  const { products } = offer;
  const canStartTrial = !useIsPaid() && offer.isTrialAvailable;
  const [selectedId, setSelectedId] = useState<string>();
  const selectedProduct = products.find(({ id }) => id === selectedId) ?? products[0];
  const trialMutation = useStartTrial();
  const purchaseMutation = usePurchase();
  const restoreMutation = useRestorePurchases();
  const isPending =
    trialMutation.isPending || purchaseMutation.isPending || restoreMutation.isPending;

  return (
    <>
      <View role="radiogroup" aria-label="Billing period" style={styles.group}>
        {products.map((product) => (
          <ProductOption
            key={product.id}
            product={product}
            savingPercentage={getSavingPercentage(product, products)}
            isSelected={product === selectedProduct}
            onSelect={() => setSelectedId(product.id)}
          />
        ))}
      </View>
      <View style={styles.group}>
        {canStartTrial && (
          <Button
            label={`Start ${TRIAL_DAY_COUNT}-day free trial`}
            isDisabled={isPending}
            isLoading={trialMutation.isPending}
            onPress={trialMutation.mutate}
          />
        )}
        {selectedProduct && (
          <>
            <Button
              label={`Subscribe for ${formatPrice(selectedProduct)}`}
              variant={canStartTrial ? 'secondary' : 'primary'}
              isDisabled={isPending}
              isLoading={purchaseMutation.isPending}
              onPress={() => purchaseMutation.mutate(selectedProduct.id)}
            />
            <Text variant="caption" color="secondary" align="center">
              {canStartTrial && 'The trial ends by itself, with no charge. '}A subscription is
              charged to your store account and renews at {formatPrice(selectedProduct)} unless you
              cancel it there at least 24 hours before.
            </Text>
          </>
        )}
        <Button
          label="Restore purchases"
          variant="plain"
          size="small"
          isDisabled={isPending}
          isLoading={restoreMutation.isPending}
          onPress={restoreMutation.mutate}
        />
      </View>
    </>
  );
}

function getYearlyCost({ price, period }: Product): number {
  return period === 'year' ? price : price * monthsInYear;
}

/** Compares `product` with the most expensive of `products`, rounding down. */
function getSavingPercentage(product: Product, products: Product[]): number {
  const highestCost = Math.max(...products.map(getYearlyCost));
  return Math.floor((1 - getYearlyCost(product) / highestCost) * 100);
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
