import type {Illustration} from '../illustrations/illustration';
import {changeOfPlanScenes} from './stories/changeOfPlan';
import {comfortScenes} from './stories/comfort';
import {dentistScenes} from './stories/dentist';
import {differentTeacherScenes} from './stories/differentTeacher';
import {doctorScenes} from './stories/doctor';
import {fireDrillScenes} from './stories/fireDrill';
import {haircutScenes} from './stories/haircut';
import {helpingScenes} from './stories/helping';
import {slideScenes} from './stories/slide';

/** The pictures of the classic stories' pages. */
export const storyScenes: Illustration[] = [
  ...haircutScenes,
  ...dentistScenes,
  ...doctorScenes,
  ...fireDrillScenes,
  ...changeOfPlanScenes,
  ...differentTeacherScenes,
  ...comfortScenes,
  ...slideScenes,
  ...helpingScenes,
];
