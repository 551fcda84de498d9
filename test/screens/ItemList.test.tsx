import {screen} from '@testing-library/react-native';

import {createFakeServices} from '../fakes/createFakeServices';
import {chooseMenuAction, openItemList} from '../support/items';
import {pressControl, renderApp} from '../support/renderApp';
import {seedItem} from '../support/seedRecords';

const bedtime = {
  kind: 'schedule',
  title: 'Bedtime',
  entries: ['Bath', 'Story', 'Bed'],
};

test('a fresh install shows "No schedules yet" and a Create button', async () => {
  await renderApp();

  await pressControl('Schedules');

  expect(await screen.findByText('No schedules yet')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Create'})).toBeVisible();
});

test('a schedule is listed with its step count and the day it was edited', async () => {
  const services = createFakeServices();
  await seedItem(services, bedtime);
  services.clock.setTime(new Date(2026, 2, 20).getTime());
  await renderApp(services);

  await pressControl('Schedules');

  expect(await screen.findByText('3 steps · Edited Mar 2')).toBeVisible();
});

test('Duplicate adds a copy beside the original', async () => {
  await openItemList(bedtime);

  await chooseMenuAction('Bedtime', 'Duplicate');

  expect(await screen.findByText('Bedtime (copy)')).toBeVisible();
  expect(screen.getByText('Bedtime')).toBeVisible();
});

test('a confirmed deletion removes the schedule', async () => {
  await openItemList(bedtime);
  await chooseMenuAction('Bedtime', 'Delete');
  await screen.findByText('Delete “Bedtime”?');

  await pressControl('Delete');

  expect(await screen.findByText('No schedules yet')).toBeVisible();
});

test('a canceled deletion keeps the schedule', async () => {
  await openItemList(bedtime);
  await chooseMenuAction('Bedtime', 'Delete');

  await pressControl('Cancel');

  expect(screen.getByText('Bedtime')).toBeVisible();
});

test('a schedule without steps cannot be played', async () => {
  await openItemList({...bedtime, entries: []});

  expect(await screen.findByText(/^Draft/)).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Play Bedtime'})).toBeNull();
});

test('a board with one option is a draft that cannot be played', async () => {
  await openItemList({kind: 'board', title: 'Snack', entries: ['Apple']});

  expect(await screen.findByText(/^Draft · 1 option/)).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Play Snack'})).toBeNull();
});

test('a failed read shows an error in place of an empty list', async () => {
  const services = await renderApp();
  services.sqlite.database.exec('ALTER TABLE entries RENAME TO unreadable');

  await pressControl('Schedules');

  expect(await screen.findByText('This did not load')).toBeVisible();
  expect(screen.queryByText('No schedules yet')).toBeNull();
});

test('Try again reads the list again', async () => {
  const services = createFakeServices();
  await seedItem(services, bedtime);
  await renderApp(services);
  services.sqlite.database.exec('ALTER TABLE entries RENAME TO unreadable');
  await pressControl('Schedules');
  services.sqlite.database.exec('ALTER TABLE unreadable RENAME TO entries');

  await pressControl('Try again');

  expect(await screen.findByText('Bedtime')).toBeVisible();
});
