import '@expo/metro-runtime';
import {registerRootComponent} from 'expo';

import {App} from '../app/App';
import {keepCoveredScreenLayout} from './keepCoveredScreenLayout';
import {prepareScenario} from './scenarios/prepareScenario';
import {createBrowserServices} from './services/createBrowserServices';

async function startPreview(): Promise<void> {
  keepCoveredScreenLayout();
  const services = await prepareScenario(await createBrowserServices());
  registerRootComponent(() => <App services={services} />);
}

void startPreview();
