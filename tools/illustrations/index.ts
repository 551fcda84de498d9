import {classworkIllustrations} from './classwork';
import {coreWordIllustrations} from './coreWords';
import {dressingIllustrations} from './dressing';
import {errandIllustrations} from './errands';
import {feelingIllustrations} from './feelings';
import {groomingIllustrations} from './grooming';
import {handwashingIllustrations} from './handwashing';
import {healthIllustrations} from './health';
import {homeIllustrations} from './home';
import type {Illustration} from './illustration';
import {mealIllustrations} from './meals';
import {outdoorIllustrations} from './outdoors';
import {peopleIllustrations} from './people';
import {placeIllustrations} from './places';
import {playIllustrations} from './play';
import {schoolIllustrations} from './school';
import {selfCareIllustrations} from './selfCare';
import {socialIllustrations} from './social';
import {toiletingIllustrations} from './toileting';

export const illustrations: Illustration[] = [
  ...handwashingIllustrations,
  ...toiletingIllustrations,
  ...groomingIllustrations,
  ...dressingIllustrations,
  ...selfCareIllustrations,
  ...homeIllustrations,
  ...errandIllustrations,
  ...mealIllustrations,
  ...schoolIllustrations,
  ...classworkIllustrations,
  ...playIllustrations,
  ...outdoorIllustrations,
  ...placeIllustrations,
  ...healthIllustrations,
  ...feelingIllustrations,
  ...peopleIllustrations,
  ...coreWordIllustrations,
  ...socialIllustrations,
];
