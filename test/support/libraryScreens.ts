import {screen} from '@testing-library/react-native';

import {starterImages} from '../../app/content/starterImages';
import {enterText, pressControl, renderApp} from './renderApp';

/** Launches the app on `services` and opens the Library. */
export async function openLibraryScreen(services?) {
  const launchedServices = await renderApp(services);
  await pressControl('Library');
  return launchedServices;
}

export function searchPictures(query) {
  return enterText('Search names and tags', query);
}

/** From the Library or the picker, imports the photos that the fake picker has queued. */
export async function addQueuedPhotos(source = 'Choose from photos') {
  await pressControl('Add your own picture');
  await pressControl(source);
}

/** The starter images whose tiles are drawn in the Library. */
export function listVisibleStarterImages() {
  const labels = screen
    .getAllByRole('button')
    .map(
      button => button.props['aria-label'] ?? button.props.accessibilityLabel,
    );
  return starterImages.filter(image => labels.includes(image.name));
}
