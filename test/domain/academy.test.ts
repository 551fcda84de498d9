import {ACADEMY_MODULES} from '../../app/content/academy/academyModules';
import {
  gradeQuiz,
  listIncompleteModules,
  type QuizQuestion,
} from '../../app/domain/academy';

const quiz: QuizQuestion[] = [0, 1, 2, 0, 1].map(answerIndex => ({
  prompt: 'Which option?',
  options: [],
  answerIndex,
}));

test('four of five correct answers complete a module', () => {
  expect(gradeQuiz(quiz, [0, 1, 2, 0, 2])).toEqual({
    correctCount: 4,
    score: 80,
    completed: true,
  });
});

test('three of five correct answers do not complete a module', () => {
  expect(gradeQuiz(quiz, [0, 1, 2, 1, 2])).toEqual({
    correctCount: 3,
    score: 60,
    completed: false,
  });
});

test('an unanswered question counts as incorrect', () => {
  expect(gradeQuiz(quiz, [0]).score).toBe(20);
});

test('a module is incomplete until it has a passing result', () => {
  const [passed, failed, unattempted] = ACADEMY_MODULES;

  const modules = listIncompleteModules(
    [passed, failed, unattempted],
    [
      {moduleId: passed.id, score: 80, completed: true},
      {moduleId: failed.id, score: 60, completed: false},
    ],
  );

  expect(modules).toEqual([failed, unattempted]);
});
