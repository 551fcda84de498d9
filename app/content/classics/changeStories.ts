import {defineClassic} from './defineClassic';

export const CHANGE_STORIES = [
  defineClassic('classic-fire-drill', 'The fire drill', [
    [
      'school',
      'Sometimes my school has a fire drill. A drill is practice for getting outside safely. In a drill, there is no fire.',
    ],
    [
      'fire-alarm',
      'The drill starts when the alarm rings. It is loud so that everyone hears it. A light may flash, too.',
    ],
    [
      'too-loud',
      'The sound surprises many people, and it may hurt my ears. I can cover my ears or wear ear defenders.',
    ],
    [
      'fire-drill-line',
      'My class walks outside with our teacher. Our things usually stay in the classroom.',
    ],
    [
      'fire-drill-outside',
      'We wait together at our meeting place. My teacher checks that everyone is there.',
    ],
    [
      'fire-alarm-off',
      'The alarm usually stops after a few minutes. A grown-up tells us when it is time to go back in.',
    ],
    [
      'classroom',
      'Then the drill is finished. Some children like quiet time afterward. Now my class knows the safe way out.',
    ],
  ]),
  defineClassic('classic-change-of-plan', 'When the plan changes', [
    [
      'look-at-schedule',
      'A plan tells me what will happen. On most days, things go the way we planned.',
    ],
    [
      'rainy-window',
      'Sometimes a plan changes. It may rain on a park day, or someone may be sick.',
    ],
    [
      'crossed-out-plan',
      'A change means that one part of the day is different. Usually, many other parts stay the same.',
    ],
    [
      'worried',
      'A change may make me feel worried, sad or angry. Many people feel this way. These feelings are okay.',
    ],
    [
      'ask-about-plan',
      'I can ask, “What is the new plan?” A grown-up can tell me, or show me with pictures.',
    ],
    [
      'deep-breath',
      'Getting used to a new plan can take time. Some people like slow breaths or a quiet place.',
    ],
    [
      'new-plan',
      'Sometimes the first plan happens on another day. For today, there is a new plan, and I know what comes next.',
    ],
  ]),
  defineClassic('classic-different-teacher', 'A different teacher today', [
    [
      'teacher',
      'On most school days, my teacher is in my classroom. My teacher knows me well.',
    ],
    [
      'teacher-away',
      'Sometimes my teacher is away. Teachers get sick, go to meetings and take care of their families.',
    ],
    [
      'substitute-teacher',
      'On those days, a different teacher comes. This person is called a substitute. They usually tell us their name.',
    ],
    [
      'substitute-reads',
      'A substitute has a different face and a different voice. They may do things in a different order. That is okay.',
    ],
    [
      'same-classmates',
      'Many things usually stay the same. I have the same classroom, the same classmates and the same lunchtime.',
    ],
    [
      'ask-substitute',
      'The substitute is still learning what helps me. I can ask for help with words, signs or pictures.',
    ],
    [
      'teacher-returns',
      'My teacher usually comes back in a day or a few days. A grown-up at school can help me find out when.',
    ],
  ]),
];
