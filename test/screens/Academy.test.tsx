import {screen} from '@testing-library/react-native';

import {ACADEMY_MODULES} from '../../app/content/academy/academyModules';
import {
  passTapInterval,
  pressControl,
  relaunchApp,
  renderApp,
} from '../support/renderApp';

const [firstModule, secondModule] = ACADEMY_MODULES;
const [firstQuestion] = firstModule.quiz;

async function openFirstModule() {
  const services = await renderApp();
  await pressControl('Academy');
  await pressControl(new RegExp(firstModule.title));
  return services;
}

async function openFirstQuiz() {
  const services = await openFirstModule();
  await pressControl('Quiz');
  return services;
}

/** Answers every question, the first `correctCount` of them correctly, and stays on the last. */
async function answerQuestions(correctCount: number) {
  for (const [index, {options, answerIndex}] of firstModule.quiz.entries()) {
    if (index > 0) {
      await pressControl('Next question');
    }
    const chosenIndex =
      index < correctCount ? answerIndex : (answerIndex + 1) % options.length;
    await pressControl(options[chosenIndex].text);
  }
}

async function finishQuiz(correctCount: number) {
  await answerQuestions(correctCount);
  await pressControl('See my result');
}

function findFirstModuleCard(status: string) {
  return screen.findByRole('button', {
    name: new RegExp(`^${firstModule.title}.*${status}$`),
  });
}

test('a fresh install has no complete module', async () => {
  await renderApp();

  await pressControl('Academy');

  expect(await screen.findByText('0 of 6 modules complete')).toBeVisible();
});

test('a lesson shows its before-and-after example', async () => {
  await openFirstModule();

  expect(screen.getByText(firstModule.lessons[0].example.before)).toBeVisible();
  expect(screen.getByText(firstModule.lessons[0].example.after)).toBeVisible();
});

test('a double tap on Next moves one lesson', async () => {
  await openFirstModule();

  await pressControl('Next');
  await pressControl('Next');

  expect(
    screen.getByRole('heading', {name: firstModule.lessons[1].title}),
  ).toBeVisible();
});

test('Previous returns to the earlier lesson', async () => {
  await openFirstModule();
  await pressControl('Next');

  await pressControl('Previous');

  expect(
    screen.getByRole('heading', {name: firstModule.lessons[0].title}),
  ).toBeVisible();
});

test('the last lesson leads to the quiz', async () => {
  const services = await openFirstModule();
  for (let tapCount = 0; tapCount < 3; tapCount++) {
    await pressControl('Next');
    passTapInterval(services);
  }

  await pressControl('Take the quiz');

  expect(
    screen.getByRole('heading', {name: firstQuestion.prompt}),
  ).toBeVisible();
});

test('a question cannot be skipped', async () => {
  await openFirstQuiz();

  expect(screen.getByRole('button', {name: 'Next question'})).toBeDisabled();
});

test('an incorrect answer shows why, and why the best answer is better', async () => {
  const {options, answerIndex} = firstQuestion;
  await openFirstQuiz();

  await pressControl(options[0].text);

  expect(screen.getByText('Not quite')).toBeVisible();
  expect(screen.getByText(options[0].explanation)).toBeVisible();
  expect(screen.getByText(options[answerIndex].explanation)).toBeVisible();
});

test('a score of 80% marks the module complete, also after a relaunch', async () => {
  const services = await openFirstQuiz();
  await finishQuiz(4);

  await relaunchApp(services);
  await pressControl('Academy');

  expect(await findFirstModuleCard('Complete · Best score 80%')).toBeVisible();
});

test('a score of 60% leaves the module incomplete', async () => {
  await openFirstQuiz();
  await finishQuiz(3);

  await pressControl('Close');

  expect(await findFirstModuleCard('Up next · Best score 60%')).toBeVisible();
});

test('a lower score on a second attempt keeps the best score', async () => {
  await openFirstQuiz();
  await finishQuiz(3);
  await pressControl('Try again');

  await finishQuiz(1);

  expect(
    await screen.findByText('Your best score of 60% is kept.'),
  ).toBeVisible();
});

test('leaving after the last answer keeps the score', async () => {
  await openFirstQuiz();
  await answerQuestions(5);

  await pressControl('Close');

  expect(await findFirstModuleCard('Complete · Best score 100%')).toBeVisible();
});

test('a passed quiz leads to the next module', async () => {
  await openFirstQuiz();
  await finishQuiz(5);

  await pressControl('Next module');

  expect(
    screen.getByRole('heading', {name: secondModule.lessons[0].title}),
  ).toBeVisible();
});

test('a score that failed to save can be saved again', async () => {
  const services = await openFirstQuiz();
  services.disk.isFull = true;
  await finishQuiz(5);
  services.disk.isFull = false;

  await pressControl('Save my score');
  await pressControl('Done');

  expect(await findFirstModuleCard('Complete · Best score 100%')).toBeVisible();
});
