import {createFakeServices} from '../../fakes/createFakeServices';
import {pressControl, renderApp} from '../../support/renderApp';

/** Launches the app and opens the entry called `name` in the Speech hub. */
export async function openTool(name: string, services = createFakeServices()) {
  await renderApp(services);
  await pressControl('Speech');
  await pressControl(name);
  return services;
}
