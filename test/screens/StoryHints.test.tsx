import {screen} from '@testing-library/react-native';

import {openRepositories} from '../../app/database/repositories';
import {createFakeServices} from '../fakes/createFakeServices';
import {enterText, pressControl, renderApp} from '../support/renderApp';
import {seedItem} from '../support/seedRecords';

async function openStoryEditor(...pageTexts: string[]) {
  const services = createFakeServices();
  const story = await seedItem(services, {
    kind: 'story',
    title: 'The bus',
    entries: pageTexts,
  });
  await renderApp(services);
  await pressControl('Stories');
  await pressControl(/^(Edit )?The bus/);
  return {services, story};
}

test('a story that follows the rules shows no tips', async () => {
  await openStoryEditor('The bus is yellow.');

  expect(screen.queryByText(/writing tip/)).toBeNull();
});

test('a tip quotes the word and names its page', async () => {
  await openStoryEditor('The bus is yellow.', 'I must sit.');

  expect(
    screen.getByRole('link', {name: /Page 2.*“must” adds pressure/}),
  ).toBeVisible();
});

test('a tip opens its lesson', async () => {
  await openStoryEditor('I must sit.');

  await pressControl(/adds pressure/, 'link');

  expect(screen.getByRole('heading', {name: 'Give the reason'})).toBeVisible();
});

test('text being typed is still there after reading a lesson', async () => {
  await openStoryEditor();
  await pressControl('Write a page');
  await enterText('Text', 'You ride the bus.');

  await pressControl(/can sound like an order/, 'link');
  await pressControl('Back to my story');

  expect(screen.getByDisplayValue('You ride the bus.')).toBeVisible();
});

test('tips do not block saving', async () => {
  const {services, story} = await openStoryEditor('You must never be naughty.');
  await enterText('Title', 'Rules');

  await pressControl('Save');

  const {items} = await openRepositories(services);
  expect(await items.get(story.id)).toMatchObject({title: 'Rules'});
});
