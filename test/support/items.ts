import {screen, userEvent} from '@testing-library/react-native';

import {createFakeServices} from '../fakes/createFakeServices';
import {enterText, pressControl, renderApp} from './renderApp';
import {seedItem} from './seedRecords';

const areaNames = {schedule: 'Schedules', board: 'Choices', story: 'Stories'};

/** Seeds `item`, launches the app and opens the list of the item's kind. */
export async function openItemList(item, services = createFakeServices()) {
  await seedItem(services, item);
  await renderApp(services);
  await pressControl(areaNames[item.kind]);
  return services;
}

export async function openPlayer(item, services = createFakeServices()) {
  await openItemList(item, services);
  await pressControl(`Play ${item.title}`);
  await screen.findByRole('heading', {name: item.title});
  return services;
}

export async function openEditor(item, services = createFakeServices()) {
  await openItemList(item, services);
  await pressControl(`Edit ${item.title}`);
  await screen.findByLabelText('Title');
  return services;
}

export async function chooseMenuAction(menuTitle, actionName) {
  await pressControl(`More options for ${menuTitle}`);
  await pressControl(actionName);
}

/** Finds the picture called `name` in the open picker and taps it. */
export async function pickPicture(name, role = 'checkbox') {
  await enterText('Search names and tags', name);
  const [tile] = await screen.findAllByRole(role, {name});
  await userEvent.press(tile);
}

export function getCheckboxNames() {
  return screen
    .getAllByRole('checkbox')
    .map(checkbox => checkbox.props.accessibilityLabel);
}
