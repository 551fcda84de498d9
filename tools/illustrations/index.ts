/**
 * Every starter illustration.
 *
 * A picture is drawn in rig units, with y growing downward and, where it has a figure, the origin
 * at the figure's hips. A child's mouth is at y = -151, the top of the hair at -295 and the floor
 * at 140; an adult's are at -207, -335 and 228. A layout from framing.ts scales it to fit.
 */
import type {Illustration} from './illustration';
import {answerIllustrations} from './topics/answers';
import {bathingIllustrations} from './topics/bathing';
import {bedroomIllustrations} from './topics/bedroom';
import {calmingIllustrations} from './topics/calming';
import {choreIllustrations} from './topics/chores';
import {classworkIllustrations} from './topics/classwork';
import {craftIllustrations} from './topics/crafts';
import {dishIllustrations} from './topics/dishes';
import {dressingIllustrations} from './topics/dressing';
import {emotionIllustrations} from './topics/emotions';
import {familyIllustrations} from './topics/family';
import {footwearIllustrations} from './topics/footwear';
import {groomingIllustrations} from './topics/grooming';
import {handwashingIllustrations} from './topics/handwashing';
import {healthVisitIllustrations} from './topics/healthVisits';
import {indoorPlayIllustrations} from './topics/indoorPlay';
import {kitchenIllustrations} from './topics/kitchen';
import {lessonIllustrations} from './topics/lessons';
import {mealIllustrations} from './topics/meals';
import {movementIllustrations} from './topics/movement';
import {peopleIllustrations} from './topics/people';
import {placeIllustrations} from './topics/places';
import {playgroundIllustrations} from './topics/playground';
import {requestIllustrations} from './topics/requests';
import {schoolDayIllustrations} from './topics/schoolDay';
import {sensationIllustrations} from './topics/sensations';
import {snackIllustrations} from './topics/snacks';
import {socialIllustrations} from './topics/social';
import {symptomIllustrations} from './topics/symptoms';
import {tidyingIllustrations} from './topics/tidying';
import {toiletingIllustrations} from './topics/toileting';
import {toothbrushingIllustrations} from './topics/toothbrushing';
import {travelIllustrations} from './topics/travel';

export const illustrations: Illustration[] = [
  ...handwashingIllustrations,
  ...toiletingIllustrations,
  ...toothbrushingIllustrations,
  ...bathingIllustrations,
  ...groomingIllustrations,
  ...dressingIllustrations,
  ...footwearIllustrations,
  ...bedroomIllustrations,
  ...tidyingIllustrations,
  ...kitchenIllustrations,
  ...choreIllustrations,
  ...travelIllustrations,
  ...mealIllustrations,
  ...dishIllustrations,
  ...snackIllustrations,
  ...schoolDayIllustrations,
  ...lessonIllustrations,
  ...classworkIllustrations,
  ...craftIllustrations,
  ...indoorPlayIllustrations,
  ...playgroundIllustrations,
  ...movementIllustrations,
  ...placeIllustrations,
  ...healthVisitIllustrations,
  ...symptomIllustrations,
  ...emotionIllustrations,
  ...sensationIllustrations,
  ...calmingIllustrations,
  ...familyIllustrations,
  ...peopleIllustrations,
  ...answerIllustrations,
  ...requestIllustrations,
  ...socialIllustrations,
];
