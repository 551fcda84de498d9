import type {Services} from '../../app/services/Services';

/** Seeds sample data through `services`, or returns the services to replace. */
export type Scenario = (
  services: Services,
) => Promise<Partial<Services> | void> | Partial<Services> | void;

type ScenarioModule = {scenarios?: Record<string, Scenario>};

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

/**
 * Runs, in order, the scenarios that `?scenario=a,b` names. Each file in this directory
 * contributes its own through `export const scenarios`.
 */
export async function prepareScenario(services: Services): Promise<Services> {
  const url = new URL(window.location.href);
  const names =
    url.searchParams.get('scenario')?.split(',').filter(Boolean) ?? [];

  // A reload then acts as a relaunch: it keeps the seeded data and does not seed it again.
  url.searchParams.delete('scenario');
  window.history.replaceState(null, '', url);

  let preparedServices = services;
  for (const name of names) {
    const replacements = await getScenario(name)(preparedServices);
    preparedServices = {...preparedServices, ...replacements};
  }
  return preparedServices;
}
