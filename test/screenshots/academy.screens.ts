import type {Page} from '@playwright/test';

import {ACADEMY_MODULES} from '../../app/content/academy/academyModules';
import {clickButtons} from '../e2e/support/controls';
import {captureScreen} from './support/captureScreen';

const [firstModule] = ACADEMY_MODULES;

function openQuiz(page: Page) {
  return clickButtons(page, 'Academy', firstModule.title, 'Quiz');
}

async function finishQuiz(page: Page, correctCount: number) {
  await openQuiz(page);
  for (const [index, {options, answerIndex}] of firstModule.quiz.entries()) {
    const chosenIndex =
      index < correctCount ? answerIndex : (answerIndex + 1) % options.length;
    await clickButtons(
      page,
      options[chosenIndex].text,
      index < 4 ? 'Next question' : 'See my result',
    );
  }
  await page.getByText(`${correctCount} of 5 correct`).waitFor();
}

for (const [name, scenario, variants] of [
  ['academy-new', undefined, 'phone'],
  ['academy-started', 'academyStarted', 'all'],
  ['academy-complete', 'academyComplete', 'phone'],
] as const) {
  captureScreen(name, {scenario, variants}, async page => {
    await clickButtons(page, 'Academy');
    await page.getByText('modules complete').waitFor();
  });
}

captureScreen('academy-lesson', {variants: 'all'}, async page => {
  await clickButtons(page, 'Academy', firstModule.title, 'Next');
  await page.getByText('Lesson 2 of 4').waitFor();
});

captureScreen('academy-lesson-example', {}, async page => {
  await clickButtons(page, 'Academy', firstModule.title, 'Next');
  // A quicker second tap would count as a double tap.
  await page.getByRole('button', {name: 'Next'}).click({delay: 600});
  await page.getByText('Think of one thing').scrollIntoViewIfNeeded();
});

captureScreen('academy-question', {}, async page => {
  await openQuiz(page);
  await page.getByText('Question 1 of 5').waitFor();
});

captureScreen('academy-answer-correct', {}, async page => {
  await openQuiz(page);
  await clickButtons(page, 'To help the learner understand a situation');
  await page.getByText('That’s right').waitFor();
});

captureScreen('academy-answer-incorrect', {variants: 'all'}, async page => {
  await openQuiz(page);
  await clickButtons(page, 'To give the learner reading practice');
  await page.getByText('Not quite').waitFor();
});

captureScreen('academy-result-perfect', {}, page => finishQuiz(page, 5));
captureScreen('academy-result-passed', {variants: 'all'}, page =>
  finishQuiz(page, 4),
);
captureScreen('academy-result-failed', {}, page => finishQuiz(page, 3));
