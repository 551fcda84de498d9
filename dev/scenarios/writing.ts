import {ACADEMY_MODULES} from '../../app/content/academy/academyModules';
import {openRepositories} from '../../app/database/repositories';
import {PASSING_SCORE} from '../../app/domain/academy';
import type {Services} from '../../app/services/Services';
import type {Scenario} from './prepareScenario';

async function seedScores(services: Services, scores: number[]) {
  const {academyProgress} = await openRepositories(services);
  for (const [index, score] of scores.entries()) {
    await academyProgress.save({
      moduleId: ACADEMY_MODULES[index].id,
      score,
      completed: score >= PASSING_SCORE,
    });
  }
}

async function seedStory(
  services: Services,
  pages: [imageId: string, text: string][],
) {
  const {items} = await openRepositories(services);
  await items.save({
    id: services.ids.createId(),
    kind: 'story',
    title: 'Riding the bus',
    learnerId: null,
    sourceClassicId: null,
    entries: pages.map(([imageId, text]) => ({
      id: services.ids.createId(),
      imageId,
      text,
      audioId: null,
      link: null,
    })),
  });
}

export const scenarios: Record<string, Scenario> = {
  academyStarted: services => seedScores(services, [100, 80, 60]),
  academyComplete: services =>
    seedScores(services, [100, 80, 100, 100, 80, 100]),
  storyWithHints: services =>
    seedStory(services, [
      ['bus', 'The bus always comes at eight.'],
      ['seat', 'You must stay in your seat.'],
    ]),
  storyWithoutPages: services => seedStory(services, []),
  storyWithMissingPicture: services =>
    seedStory(services, [
      ['bus', 'The bus usually comes at about eight.'],
      ['deleted-picture', 'My driver is called Jo.'],
    ]),
  exportPending: () => ({printer: {createPdf: () => new Promise(() => {})}}),
  exportFailing: () => ({
    printer: {createPdf: () => Promise.reject(new Error('Printing failed'))},
  }),
};
