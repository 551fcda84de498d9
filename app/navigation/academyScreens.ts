import {AcademyLessonScreen} from '../screens/Academy/AcademyLessonScreen';
import {AcademyQuizScreen} from '../screens/Academy/AcademyQuizScreen';
import {AcademyScreen} from '../screens/Academy/AcademyScreen';
import {HintLessonScreen} from '../screens/Academy/HintLessonScreen';

export const academyScreens = {
  Academy: AcademyScreen,
  AcademyLesson: AcademyLessonScreen,
  AcademyQuiz: AcademyQuizScreen,
  HintLesson: HintLessonScreen,
};
