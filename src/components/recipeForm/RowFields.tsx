import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { RowField } from '../../hooks/recipeForm/useRecipeRows';
import type { RecipeFormValues } from '../../schemas/recipeForm';
import {
  formatIngredientRow,
  getRowTimerSeconds,
  parseIngredientRow,
} from '../../schemas/recipeFormRows';
import { spacing } from '../../theme';
import { Text } from '../ui';
import { TimerBadge } from './StepSummary';
import { UnderlinedField, UnderlinedInput } from './UnderlinedField';

interface IngredientFieldsProps {
  index: number;
  focusedField: RowField;
  onSubmit: () => void;
}

const MIN_FIELD_WIDTH = 56;

export function IngredientFields({
  index,
  focusedField,
  onSubmit,
}: IngredientFieldsProps): ReactElement {
  const minWidth = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  const sharedProps = {
    autoCapitalize: 'none',
    returnKeyType: 'done',
    onSubmitEditing: onSubmit,
  } as const;
  return (
    <>
      <UnderlinedField
        {...sharedProps}
        name={`ingredients.${index}.name`}
        label="Ingredient"
        autoFocus={focusedField === 'name'}
      />
      <View style={styles.row}>
        <UnderlinedField
          {...sharedProps}
          name={`ingredients.${index}.quantityText`}
          label="Quantity"
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          selectTextOnFocus
          autoFocus={focusedField === 'quantityText'}
          containerStyle={[styles.narrowField, { minWidth }]}
        />
        <UnderlinedField
          {...sharedProps}
          name={`ingredients.${index}.unitText`}
          label="Unit"
          autoCorrect={false}
          selectTextOnFocus
          autoFocus={focusedField === 'unitText'}
          containerStyle={[styles.narrowField, { minWidth }]}
        />
        <UnderlinedField
          {...sharedProps}
          name={`ingredients.${index}.note`}
          label="Note"
          autoFocus={focusedField === 'note'}
          containerStyle={[styles.wideField, { minWidth }]}
        />
      </View>
    </>
  );
}

interface IngredientLineFieldProps {
  index: number;
  language: string;
  onSubmit: (isBlank: boolean) => void;
}

/** One input whose text is parsed into the row's quantity, unit, name and note. */
export function IngredientLineField({
  index,
  language,
  onSubmit,
}: IngredientLineFieldProps): ReactElement {
  const { getValues, setValue } = useFormContext<RecipeFormValues>();
  const rowPath = `ingredients.${index}` as const;
  const [line, setLine] = useState(() => formatIngredientRow(getValues(rowPath)));

  function handleChangeText(text: string): void {
    setLine(text);
    const row = { ...parseIngredientRow(text, language), rowId: getValues(rowPath).rowId };
    setValue(rowPath, row, { shouldDirty: true });
  }

  return (
    <UnderlinedInput
      label="New ingredient"
      placeholder="2 cups flour, sifted"
      value={line}
      autoFocus
      autoCapitalize="none"
      returnKeyType="next"
      submitBehavior="submit"
      onChangeText={handleChangeText}
      onSubmitEditing={() => onSubmit(line.trim() === '')}
    />
  );
}

export function StepFields({ index, language }: { index: number; language: string }): ReactElement {
  const row = useWatch<RecipeFormValues, `steps.${number}`>({ name: `steps.${index}` });
  const timerSeconds = getRowTimerSeconds(row, language);
  return (
    <>
      <UnderlinedField
        name={`steps.${index}.text`}
        label={`Step ${index + 1}`}
        multiline
        autoFocus
        style={styles.stepInput}
      />
      {timerSeconds === null ? (
        <Text variant="bodySmall" color="secondary">
          Mention a time to get a timer.
        </Text>
      ) : (
        <TimerBadge seconds={timerSeconds} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  narrowField: { flex: 2 },
  wideField: { flex: 3 },
  // The maximum keeps the caret above the keyboard on a small screen.
  stepInput: { minHeight: 88, maxHeight: 160 },
});
