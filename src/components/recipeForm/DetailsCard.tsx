import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { RecipeFormValues } from '../../schemas/recipeForm';
import { MAX_FONT_SCALE, spacing, textStyles } from '../../theme';
import { LIMITS } from '../../utils/limits';
import { Card, Stepper, Text } from '../ui';
import { FieldErrors } from './FieldErrors';
import { PhotoField, type PhotoFieldProps } from './PhotoField';
import { TagsField } from './TagsField';
import { UnderlinedField } from './UnderlinedField';

interface DetailsCardProps extends PhotoFieldProps {
  householdId: string | null;
}

export function DetailsCard({ householdId, ...photoProps }: DetailsCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <UnderlinedField
          name="title"
          label="Title"
          placeholder="Name your dish"
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          containerStyle={styles.column}
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          style={textStyles.heading}
        />
        <PhotoField {...photoProps} />
      </View>
      <FieldErrors names={['title']} />
      <View style={[styles.row, styles.wrappingRow]}>
        <ServingsField />
        <View style={[styles.row, styles.column, styles.times]}>
          <MinutesField name="prepMin" label="Prep" />
          <MinutesField name="cookMin" label="Cook" />
        </View>
      </View>
      <FieldErrors names={['prepMin', 'cookMin']} />
      <TagsField householdId={householdId} />
    </Card>
  );
}

/** Stepping below 1 clears the value. */
function ServingsField(): ReactElement {
  const { value, onChange } = useController<RecipeFormValues, 'servings'>({
    name: 'servings',
  }).field;
  return (
    <View style={styles.servings}>
      <Text variant="caption" color="secondary">
        Servings
      </Text>
      <Stepper
        label="servings"
        value={value ?? 0}
        valueText={String(value ?? '–')}
        min={0}
        max={LIMITS.servings}
        onChange={(servings) => onChange(servings || null)}
      />
    </View>
  );
}

function MinutesField({
  name,
  label,
}: {
  name: 'prepMin' | 'cookMin';
  label: string;
}): ReactElement {
  return (
    <UnderlinedField
      name={name}
      label={`${label} min`}
      aria-label={`${label} minutes`}
      placeholder="–"
      keyboardType="number-pad"
      selectTextOnFocus
      containerStyle={styles.column}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'flex-end', columnGap: spacing.md },
  wrappingRow: { flexWrap: 'wrap', alignItems: 'flex-start', rowGap: 12 },
  column: { flex: 1 },
  servings: { gap: spacing.xs },
  times: { minWidth: 150 },
});
