import type {ModuleProgress} from '../records';

/** Keeps the best score, and never takes a completion back. */
export function combineModuleProgress(
  stored: ModuleProgress | undefined,
  incoming: ModuleProgress,
): ModuleProgress {
  return {
    moduleId: incoming.moduleId,
    score: Math.max(stored?.score ?? 0, incoming.score),
    completed: stored?.completed || incoming.completed,
  };
}

/** The combined progress of each module in `incoming`. */
export function mergeModuleProgress(
  stored: ModuleProgress[],
  incoming: ModuleProgress[],
): ModuleProgress[] {
  const storedById = new Map(stored.map(module => [module.moduleId, module]));
  return incoming.map(module =>
    combineModuleProgress(storedById.get(module.moduleId), module),
  );
}
