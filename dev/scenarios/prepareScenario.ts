import type {Services} from '../../app/services/Services';

/** Seeds sample data through `services`, or returns the services to replace. */
export type Scenario = (
  services: Services,
) => Promise<Partial<Services> | void> | Partial<Services> | void;

type ScenarioModule = {scenarios?: Record<string, Scenario>};

const PREFERENCES_KEY = 'preferences';

const scenarioModules = require.context(
  '.',
  false,
  /^\.\/(?!prepareScenario).*\.tsx?$/,
);

function getScenario(name: string): Scenario {
  const matches = scenarioModules
    .keys()
    .flatMap(
      key => scenarioModules<ScenarioModule>(key).scenarios?.[name] ?? [],
    );
  if (matches.length !== 1) {
    throw new Error(
      `Expected one scenario named "${name}" in dev/scenarios/, found ${matches.length}.`,
    );
  }
  return matches[0];
}

async function mergePreferences({preferences}: Services, changesJson: string) {
  const storedJson = (await preferences.getItem(PREFERENCES_KEY)) ?? '{}';
  await preferences.setItem(
    PREFERENCES_KEY,
    JSON.stringify({...JSON.parse(storedJson), ...JSON.parse(changesJson)}),
  );
}

/** Removes a parameter from the address, so that a reload relaunches without applying it again. */
function consumeParameter(name: string): string | null {
  const url = new URL(window.location.href);
  const value = url.searchParams.get(name);
  url.searchParams.delete(name);
  window.history.replaceState(null, '', url);
  return value;
}

/**
 * Applies the parameters of the preview's URL:
 * - `scenario=a,b` runs those scenarios in order. Each file in this directory contributes its
 *   own through `export const scenarios`.
 * - `preferences` is a JSON object to merge into the stored preferences.
 */
export async function prepareScenario(services: Services): Promise<Services> {
  let preparedServices = services;

  for (const name of consumeParameter('scenario')?.split(',') ?? []) {
    const replacements = await getScenario(name)(preparedServices);
    preparedServices = {...preparedServices, ...replacements};
  }

  const preferencesJson = consumeParameter('preferences');
  if (preferencesJson) {
    await mergePreferences(preparedServices, preferencesJson);
  }
  return preparedServices;
}
