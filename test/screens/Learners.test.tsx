import {screen} from '@testing-library/react-native';

import {createFakeServices} from '../fakes/createFakeServices';
import {chooseMenuAction} from '../support/items';
import {enterText, pressControl, renderApp} from '../support/renderApp';
import {seedItem, seedLearner} from '../support/seedRecords';

async function launchClassroom() {
  const services = createFakeServices();
  const learnerA = await seedLearner(services, 'Learner A');
  const learnerB = await seedLearner(services, 'Learner B');
  await seedItem(services, {
    kind: 'schedule',
    title: 'Plan for A',
    learnerId: learnerA.id,
  });
  await seedItem(services, {
    kind: 'schedule',
    title: 'Plan for B',
    learnerId: learnerB.id,
  });
  await seedItem(services, {kind: 'schedule', title: 'Plan for all'});
  await renderApp(services);
}

async function openSchedulesOf(learnerName) {
  await pressControl('Home', 'tab');
  await pressControl('Switch learner');
  await pressControl(learnerName, 'radio');
  await pressControl('Schedules');
}

async function listTitles() {
  return (await screen.findAllByText(/^Plan/))
    .map(title => title.props.children)
    .sort();
}

test('an added learner can be switched to from Home', async () => {
  await renderApp();
  await pressControl('Learners');
  await pressControl('Add a learner');
  await enterText('Name', 'Learner A');
  await pressControl('Save');
  await pressControl('Home', 'tab');

  await pressControl('Switch learner');
  await pressControl('Learner A', 'radio');

  expect(
    screen.getByRole('button', {name: 'Switch learner, now Learner A'}),
  ).toBeVisible();
});

test("a learner sees their own schedules and everyone's", async () => {
  await launchClassroom();

  await openSchedulesOf('Learner A');

  expect(await listTitles()).toEqual(['Plan for A', 'Plan for all']);
});

test('a new schedule belongs to the active learner', async () => {
  await launchClassroom();
  await openSchedulesOf('Learner A');
  await pressControl('New schedule');
  await enterText('Title', 'Plan for swimming');
  await pressControl('Save');

  await openSchedulesOf('Learner B');

  expect(await listTitles()).toEqual(['Plan for B', 'Plan for all']);
});

test('Copy to gives another learner a copy', async () => {
  await launchClassroom();
  await openSchedulesOf('Learner A');
  await chooseMenuAction('Plan for A', 'Copy to');
  await pressControl('Learner B');

  await openSchedulesOf('Learner B');

  expect(await listTitles()).toEqual([
    'Plan for A',
    'Plan for B',
    'Plan for all',
  ]);
});

test("a deleted learner's schedules belong to everyone", async () => {
  await launchClassroom();
  await pressControl('Switch learner');
  await pressControl('Manage learners');
  await pressControl('Learner A');
  await pressControl('Delete');
  await pressControl('Delete');

  await openSchedulesOf('Learner B');

  expect(await listTitles()).toEqual([
    'Plan for A',
    'Plan for B',
    'Plan for all',
  ]);
});
