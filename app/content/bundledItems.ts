import type {Item, ItemKind} from '../domain/records';
import {CLASSIC_STORIES} from './classics/classicStories';
import {BOARD_TEMPLATES} from './templates/boardTemplates';
import {SCHEDULE_TEMPLATES} from './templates/scheduleTemplates';

const ITEMS_BY_KIND: Record<ItemKind, Item[]> = {
  schedule: SCHEDULE_TEMPLATES,
  board: BOARD_TEMPLATES,
  story: CLASSIC_STORIES,
};

const ITEMS_BY_ID = new Map(
  Object.values(ITEMS_BY_KIND)
    .flat()
    .map(item => [item.id, item]),
);

/** Lists the read-only templates or classic stories of `kind`, in display order. */
export function listBundledItems(kind: ItemKind): Item[] {
  return ITEMS_BY_KIND[kind];
}

export function getBundledItem(id: string): Item | undefined {
  return ITEMS_BY_ID.get(id);
}
