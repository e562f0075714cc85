import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useQuotaUsage, useTier } from '../../hooks/billing/useEntitlements';
import { useTierStatus } from '../../hooks/billing/useTierStatus';
import { spacing } from '../../theme';
import { getRemainingDictationCount, type QuotaUsage } from '../../utils/entitlements';
import { LIMITS } from '../../utils/limits';
import { openPaywall } from '../../utils/paywall';
import { Badge, Button, Card, ProgressBar, Text } from '../ui';

export function UsageCard(): ReactElement {
  const tier = useTier();
  const { name, detail } = useTierStatus();
  const { data: usage } = useQuotaUsage();

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text role="heading" variant="heading">
          {name}
        </Text>
        {detail && <Badge label={detail} tone={tier === 'free' ? 'neutral' : 'warning'} />}
      </View>
      {usage && tier === 'free' && <QuotaMeters {...usage} />}
      {tier !== 'free' && <Text color="secondary">Unlimited recipes and dictations.</Text>}
      {tier !== 'pro' && (
        <Button
          label={tier === 'trial' ? 'Keep Pro' : 'Get Pro'}
          size="small"
          onPress={openPaywall}
        />
      )}
    </Card>
  );
}

function QuotaMeters({ recipeCount, dictationCount }: QuotaUsage): ReactElement {
  const { freeRecipeCount, freeDictationCount } = LIMITS;
  const remainingDictationCount = getRemainingDictationCount(dictationCount);
  return (
    <>
      <QuotaMeter
        label="Recipes"
        valueText={`${recipeCount} of ${freeRecipeCount}`}
        value={recipeCount}
        max={freeRecipeCount}
      />
      <QuotaMeter
        label="Dictations"
        valueText={`${remainingDictationCount} left`}
        value={dictationCount}
        max={freeDictationCount}
      />
    </>
  );
}

interface QuotaMeterProps {
  label: string;
  valueText: string;
  value: number;
  max: number;
}

function QuotaMeter({ label, valueText, value, max }: QuotaMeterProps): ReactElement {
  const color = value >= max ? 'danger' : 'ink';
  return (
    <View style={styles.meter}>
      <View style={styles.row}>
        <Text>{label}</Text>
        <Text color={color}>{valueText}</Text>
      </View>
      <ProgressBar label={`${label} used`} value={value} max={max} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  meter: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
