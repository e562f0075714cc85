import type { ReactElement } from 'react';
import { formatQuantity } from '../../parser';
import type { Recipe } from '../../types/recipe';
import { formatCount } from '../../utils/formatCount';
import { LIMITS } from '../../utils/limits';
import { scaleServings } from '../../utils/scaling';
import { Banner, Stepper } from '../ui';

export interface ScaleProps {
  recipe: Recipe;
  /** The factor that is applied to the displayed quantities. */
  scale: number;
  onScaleChange: (scale: number) => void;
}

const SCALES_WITHOUT_SERVINGS = [0.5, 1, 2, 3];

/** Formats `scale` as "6 servings", or as "×2" for a recipe without servings. */
function formatScale({ servings, language }: Recipe, scale: number): string {
  return servings === null
    ? `×${formatQuantity(scale, null, language)}`
    : formatCount(scaleServings(servings, scale), 'serving');
}

export function formatScaleNotice(recipe: Recipe, scale: number): string {
  return `Ingredients are scaled to ${formatScale(recipe, scale)}. The steps still show the original amounts and times.`;
}

export function ScaleStepper({ recipe, scale, onScaleChange }: ScaleProps): ReactElement {
  const { servings } = recipe;
  if (servings === null) {
    return (
      <Stepper
        label="amounts"
        value={SCALES_WITHOUT_SERVINGS.indexOf(scale)}
        valueText={formatScale(recipe, scale)}
        min={0}
        max={SCALES_WITHOUT_SERVINGS.length - 1}
        onChange={(index) => onScaleChange(SCALES_WITHOUT_SERVINGS[index] ?? 1)}
      />
    );
  }
  return (
    <Stepper
      label="servings"
      icon="person-outline"
      value={scaleServings(servings, scale)}
      min={1}
      max={LIMITS.servings}
      onChange={(selectedServings) => onScaleChange(selectedServings / servings)}
    />
  );
}

export function ScaleBanner({ recipe, scale, onScaleChange }: ScaleProps): ReactElement {
  return (
    <Banner
      message={formatScaleNotice(recipe, scale)}
      actions={[{ label: 'Reset', onPress: () => onScaleChange(1) }]}
    />
  );
}
