import {
  MAX_CAPTION_LENGTH,
  MAX_OPTION_COUNT,
  MAX_PAGE_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_OPTION_COUNT,
} from '../../app/constants/limits';
import {getBundledItem, listBundledItems} from '../../app/content/bundledItems';
import {listStoryHints} from '../../app/domain/storyCoach';
import starterIndex from '../../assets/starter/index.json';

const classics = listBundledItems('story');
const schedules = listBundledItems('schedule');
const boards = listBundledItems('board');
const items = [...classics, ...schedules, ...boards];
const entries = items.flatMap(item => item.entries);

test('bundles ten classics, ten schedules and four boards', () => {
  expect([classics.length, schedules.length, boards.length]).toEqual([
    10, 10, 4,
  ]);
});

test('finds a bundled item by its id', () => {
  expect(getBundledItem('classic-haircut')?.title).toBe('Getting a haircut');
});

test('finds nothing for the id of an item that is not bundled', () => {
  expect(getBundledItem('own-story')).toBeUndefined();
});

test('gives every item and entry a unique id', () => {
  const ids = [...items, ...entries].map(({id}) => id);

  expect(new Set(ids).size).toBe(ids.length);
});

test('illustrates every entry with a starter image', () => {
  const starterIds = starterIndex.map(({id}) => id);

  const missingIds = entries
    .map(({imageId}) => imageId)
    .filter(imageId => imageId === null || !starterIds.includes(imageId));

  expect(missingIds).toEqual([]);
});

test('links steps only to bundled items of the linked kind', () => {
  const brokenEntries = entries.filter(
    ({link}) =>
      link !== null &&
      link.type !== 'timer' &&
      getBundledItem(link.targetId)?.kind !== link.type,
  );

  expect(brokenEntries).toEqual([]);
});

test.each(items)('"$title" is within the text limits of the editor', item => {
  const maxTextLength =
    item.kind === 'story' ? MAX_PAGE_TEXT_LENGTH : MAX_CAPTION_LENGTH;

  expect(item.title.length).toBeLessThanOrEqual(MAX_TITLE_LENGTH);
  expect(item.entries.filter(({text}) => text.length > maxTextLength)).toEqual(
    [],
  );
});

test.each(boards)('the board "$title" has a playable option count', board => {
  expect(board.entries.length).toBeGreaterThanOrEqual(MIN_OPTION_COUNT);
  expect(board.entries.length).toBeLessThanOrEqual(MAX_OPTION_COUNT);
});

describe.each(classics)('the classic "$title"', story => {
  const pageTexts = story.entries.map(({text}) => text);

  test('has 6 to 9 pages', () => {
    expect(pageTexts.length).toBeGreaterThanOrEqual(6);
    expect(pageTexts.length).toBeLessThanOrEqual(9);
  });

  test('has a different picture on every page', () => {
    const imageIds = new Set(story.entries.map(({imageId}) => imageId));

    expect(imageIds.size).toBe(pageTexts.length);
  });

  test('follows every rule of the story coach', () => {
    expect(listStoryHints(pageTexts)).toEqual([]);
  });

  test('says "I can" or "I will" at most once', () => {
    const matches = pageTexts.join(' ').match(/\bI (can|will)\b/g) ?? [];

    expect(matches.length).toBeLessThanOrEqual(1);
  });
});
