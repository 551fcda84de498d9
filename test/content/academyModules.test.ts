import {
  ACADEMY_MODULES,
  getAcademyModule,
} from '../../app/content/academy/academyModules';
import {listStoryHints, RULE_LESSONS} from '../../app/domain/storyCoach';
import starterIndex from '../../assets/starter/index.json';

const lessons = ACADEMY_MODULES.flatMap(module => module.lessons);
const questions = ACADEMY_MODULES.flatMap(module => module.quiz);

test('has six modules of five questions each', () => {
  expect(ACADEMY_MODULES.map(({quiz}) => quiz.length)).toEqual([
    5, 5, 5, 5, 5, 5,
  ]);
});

test('illustrates every module and lesson with a starter image', () => {
  const starterIds = starterIndex.map(({id}) => id);

  const missingIds = [...ACADEMY_MODULES, ...lessons]
    .map(({imageId}) => imageId)
    .filter(imageId => !starterIds.includes(imageId));

  expect(missingIds).toEqual([]);
});

test.each(ACADEMY_MODULES)('"$title" has before-and-after examples', module => {
  expect(module.lessons.filter(({example}) => example).length).toBeGreaterThan(
    1,
  );
});

test('every improved example follows the rules of the story coach', () => {
  const hints = lessons.flatMap(({example}) =>
    example ? listStoryHints([example.after]) : [],
  );

  expect(hints).toEqual([]);
});

test('explains every option of every question', () => {
  const options = questions.flatMap(question => question.options);

  expect(options.filter(({explanation}) => explanation === '')).toEqual([]);
});

describe.each(ACADEMY_MODULES)('the quiz of "$title"', ({quiz}) => {
  test('has correct answers at every option index', () => {
    const answerIndexes = new Set(quiz.map(({answerIndex}) => answerIndex));

    expect(answerIndexes).toEqual(new Set([0, 1, 2]));
  });

  test.each([
    ['longest', Math.max],
    ['shortest', Math.min],
  ])('cannot be passed by choosing the %s option', (_name, selectLength) => {
    const guessedQuestions = quiz.filter(({options, answerIndex}) => {
      const lengths = options.map(({text}) => text.length);
      return lengths[answerIndex] === selectLength(...lengths);
    });

    expect(guessedQuestions.length).toBeLessThan(4);
  });
});

test.each(Object.entries(RULE_LESSONS))(
  'has the lesson that the %s hint links to',
  (_rule, {moduleId, lessonId}) => {
    const lessonIds = getAcademyModule(moduleId).lessons.map(({id}) => id);

    expect(lessonIds).toContain(lessonId);
  },
);

test('credits Carol Gray', () => {
  const paragraphs = lessons.flatMap(lesson => lesson.paragraphs);

  expect(paragraphs.join(' ')).toContain('Carol Gray');
});
