import type { ApiSchemas } from './api';

/** One ingredient of one dish, or one typed item. */
export type ShoppingItem = ApiSchemas['ShoppingItem'];

export type ShoppingItemInput = ApiSchemas['ShoppingItemInput'];

export type ShoppingMutation = ApiSchemas['ShoppingMutation'];

/** All items of one food, merged for display. */
export interface ShoppingRow {
  key: string;
  name: string;
  language: string;
  /** True if every item is checked. Otherwise the next three fields omit the checked items. */
  isChecked: boolean;
  amountText: string;
  notes: string[];
  recipeTitles: string[];
  items: ShoppingItem[];
}

export interface ShoppingSection {
  title: string;
  rows: ShoppingRow[];
}
