import type {
  AcademyModule,
  Lesson,
  LessonReference,
} from '../../domain/academy';
import {BALANCE_MODULE} from './balanceModule';
import {CLARITY_MODULE} from './clarityModule';
import {PREPARATION_MODULE} from './preparationModule';
import {PURPOSE_MODULE} from './purposeModule';
import {SHARING_MODULE} from './sharingModule';
import {VOICE_MODULE} from './voiceModule';

/** In the suggested order of study. Progress is stored by module id. */
export const ACADEMY_MODULES: AcademyModule[] = [
  PURPOSE_MODULE,
  PREPARATION_MODULE,
  VOICE_MODULE,
  CLARITY_MODULE,
  BALANCE_MODULE,
  SHARING_MODULE,
];

/** Throws on an unknown `moduleId`: routes only ever carry bundled ids. */
export function getAcademyModule(moduleId: string): AcademyModule {
  const module = ACADEMY_MODULES.find(({id}) => id === moduleId);
  if (!module) {
    throw new Error(`No Academy module has the id "${moduleId}"`);
  }
  return module;
}

export function getLesson({moduleId, lessonId}: LessonReference): Lesson {
  const lesson = getAcademyModule(moduleId).lessons.find(
    ({id}) => id === lessonId,
  );
  if (!lesson) {
    throw new Error(
      `Module "${moduleId}" has no lesson with the id "${lessonId}"`,
    );
  }
  return lesson;
}
