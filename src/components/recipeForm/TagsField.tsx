import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useRecipeTags } from '../../hooks/recipe/useRecipes';
import { mergeTags, TAG_SEPARATOR_PATTERN, type RecipeFormValues } from '../../schemas/recipeForm';
import { getTagsError } from '../../schemas/recipeFormValidation';
import { spacing } from '../../theme';
import { Chip } from '../ui';
import { FieldErrors } from './FieldErrors';
import { UnderlinedField } from './UnderlinedField';

const COMMON_TAGS = 'Dinner, Lunch, Breakfast, Dessert, Quick, Vegetarian, Baking, Soup';
const MAX_SUGGESTION_COUNT = 8;

export function TagsField({ householdId }: { householdId: string | null }): ReactElement {
  const { control, setValue } = useFormContext<RecipeFormValues>();
  const [tags, tagInput] = useWatch({ control, name: ['tags', 'tagInput'] });
  const { data: cookbookTags = [] } = useRecipeTags(householdId);
  const [wasFocused, setWasFocused] = useState(false);

  const suggestions = mergeTags(cookbookTags, COMMON_TAGS)
    .filter((tag) => tag.toLowerCase().includes(tagInput.trim().toLowerCase()))
    .filter((tag) => mergeTags(tags, tag).length > tags.length)
    .slice(0, MAX_SUGGESTION_COUNT);

  function updateFields(nextTags: string[], nextInput: string): void {
    setValue('tags', nextTags, { shouldDirty: true });
    setValue('tagInput', nextInput, { shouldDirty: true, shouldValidate: true });
  }

  /** Text that exceeds a limit stays in the input, where validation reports it. */
  function addTags(text: string): void {
    const mergedTags = mergeTags(tags, text);
    if (getTagsError(mergedTags)) updateFields(tags, text);
    else updateFields(mergedTags, '');
  }

  return (
    <View style={styles.field}>
      <UnderlinedField
        name="tagInput"
        label="Tags"
        placeholder="Add a tag"
        returnKeyType="done"
        submitBehavior={tagInput === '' ? 'blurAndSubmit' : 'submit'}
        onFocus={() => setWasFocused(true)}
        onChangeText={(text) =>
          TAG_SEPARATOR_PATTERN.test(text) ? addTags(text) : updateFields(tags, text)
        }
        onSubmitEditing={() => addTags(tagInput)}
      />
      <FieldErrors names={['tagInput']} />
      {wasFocused && suggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              aria-label={`Add tag ${tag}`}
              icon="add"
              onPress={() => addTags(tag)}
            />
          ))}
        </ScrollView>
      )}
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              aria-label={`Remove tag ${tag}`}
              variant="primary"
              trailingIcon="close"
              onPress={() =>
                updateFields(
                  tags.filter((otherTag) => otherTag !== tag),
                  tagInput
                )
              }
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  suggestions: { gap: spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
