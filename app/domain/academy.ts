import type {ModuleProgress} from './records';

/** The lowest quiz score, in percent, that completes a module. */
export const PASSING_SCORE = 80;

/** Identifies one lesson page of the Academy. */
export type LessonReference = {moduleId: string; lessonId: string};

export interface Lesson {
  id: string;
  title: string;
  /** The id of a starter image. */
  imageId: string;
  paragraphs: string[];
  example?: {before: string; after: string; explanation: string};
  /** Something for the caregiver to do with their own story. */
  exercise?: string;
}

export interface QuizQuestion {
  prompt: string;
  options: {text: string; explanation: string}[];
  answerIndex: number;
}

export interface AcademyModule {
  id: string;
  title: string;
  summary: string;
  /** The id of a starter image. */
  imageId: string;
  lessons: Lesson[];
  quiz: QuizQuestion[];
}

export interface QuizResult {
  correctCount: number;
  /** In percent, rounded down so that rounding never completes a module. */
  score: number;
  completed: boolean;
}

/** `chosenIndexes[i]` is the option chosen for `quiz[i]`; a missing one counts as incorrect. */
export function gradeQuiz(
  quiz: QuizQuestion[],
  chosenIndexes: number[],
): QuizResult {
  const correctCount = quiz.filter(
    (question, index) => chosenIndexes[index] === question.answerIndex,
  ).length;
  const score = Math.floor((100 * correctCount) / quiz.length);
  return {correctCount, score, completed: score >= PASSING_SCORE};
}

export function findModuleProgress(
  progress: ModuleProgress[],
  moduleId: string,
): ModuleProgress | undefined {
  return progress.find(record => record.moduleId === moduleId);
}

export function listIncompleteModules(
  modules: AcademyModule[],
  progress: ModuleProgress[],
): AcademyModule[] {
  return modules.filter(({id}) => !findModuleProgress(progress, id)?.completed);
}

const READING_WORDS_PER_MINUTE = 180;
const MINUTES_PER_QUESTION = 0.4;

/** Estimates the time that the lessons and the quiz take together. */
export function estimateMinutes({lessons, quiz}: AcademyModule): number {
  const wordCount = lessons
    .flatMap(({paragraphs, example = {}, exercise = ''}) => [
      ...paragraphs,
      ...Object.values(example),
      exercise,
    ])
    .join(' ')
    .split(/\s+/).length;
  return Math.ceil(
    wordCount / READING_WORDS_PER_MINUTE + quiz.length * MINUTES_PER_QUESTION,
  );
}
