import {screen} from '@testing-library/react-native';

import {createFakeServices} from '../fakes/createFakeServices';
import {enterText, pressControl, renderApp} from '../support/renderApp';
import {seedItem} from '../support/seedRecords';

async function searchFor(query) {
  const services = createFakeServices();
  for (const title of [
    'Café visit',
    '100% done',
    '1000 steps',
    'snack_time',
    "Gran's house",
  ]) {
    await seedItem(services, {kind: 'schedule', title, entries: ['Walk']});
  }
  await renderApp(services);
  await pressControl('Search', 'tab');
  await enterText('Search items and pictures', query);
}

async function listScheduleResults() {
  const results = await screen.findAllByRole('button', {name: /, Schedule$/});
  return results.map(result =>
    result.props.accessibilityLabel.replace(', Schedule', ''),
  );
}

test.each([
  ['cafe', 'Café visit'],
  ['100%', '100% done'],
  ['_', 'snack_time'],
  ["'", "Gran's house"],
])('the query %s finds only the schedule %s', async (query, expectedTitle) => {
  await searchFor(query);

  expect(await listScheduleResults()).toEqual([expectedTitle]);
});

test('APPLES finds the picture Apple', async () => {
  await searchFor('APPLES');

  expect(
    (await screen.findAllByRole('button', {name: 'Apple, Picture'}))[0],
  ).toBeVisible();
});

test('a schedule result opens its player', async () => {
  await searchFor('cafe');

  await pressControl('Café visit, Schedule');

  expect(await screen.findByRole('checkbox', {name: 'Walk'})).toBeVisible();
});

test('a query without results says so', async () => {
  await searchFor('zeppelin');

  expect(await screen.findByText('Nothing found')).toBeVisible();
});
