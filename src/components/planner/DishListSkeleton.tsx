import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Skeleton, SkeletonGroup } from '../ui';
import { DISH_CARD_HEIGHT } from './DishCard';

export function DishListSkeleton({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <SkeletonGroup style={style}>
      <Skeleton height={DISH_CARD_HEIGHT} />
      <Skeleton height={DISH_CARD_HEIGHT} />
      <Skeleton height={DISH_CARD_HEIGHT} />
    </SkeletonGroup>
  );
}
