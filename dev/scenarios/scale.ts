import {openRepositories} from '../../app/database/repositories';
import {createEntry, createItem} from '../../app/domain/items';
import type {Services} from '../../app/services/Services';
import type {Scenario} from './prepareScenario';

const KINDS = ['schedule', 'board', 'story'] as const;
const ENTRIES_PER_ITEM = 6;

/** Items titled "Sample 0" and up, cycling through the kinds, that show the library's own pictures. */
async function seedItems(services: Services, itemCount: number) {
  const {items, images, stepProgress} = await openRepositories(services);
  const assets = await images.list();

  // "Sample 0", a schedule, is saved last, so that it heads its list and is the one in progress.
  for (let itemIndex = itemCount - 1; itemIndex >= 0; itemIndex--) {
    const kind = KINDS[itemIndex % KINDS.length];
    const item = await items.save({
      ...createItem(kind, {
        id: services.ids.createId(),
        learnerId: null,
        defaultFormat: 'review',
      }),
      title: `Sample ${itemIndex}`,
      entries: Array.from({length: ENTRIES_PER_ITEM}, (_, index) =>
        createEntry(services.ids.createId(), {
          text: `Entry ${index}`,
          imageId: assets[itemIndex * ENTRIES_PER_ITEM + index].id,
        }),
      ),
    });
    if (kind === 'schedule') {
      await stepProgress.set(item.id, {
        entryId: item.entries[0].id,
        status: 'done',
        choice: null,
      });
    }
  }
}

/** Each needs the `library` scenario of the same scale before it. */
export const scenarios: Record<string, Scenario> = {
  items50: services => seedItems(services, 50),
  items500: services => seedItems(services, 500),
};
