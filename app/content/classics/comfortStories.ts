import {defineClassic} from './defineClassic';

export const COMFORT_STORIES = [
  defineClassic('classic-asking-for-a-break', 'Asking for a break', [
    [
      'hard-work',
      'Sometimes work feels hard, or a room feels too busy. This happens to children and to grown-ups.',
    ],
    [
      'worried',
      'My body may give me clues. My heart may beat fast, or my tummy may feel tight.',
    ],
    [
      'take-a-break',
      'A break is a short time away from something. It gives my body and my brain a rest.',
    ],
    [
      'show-break-card',
      'I can ask for a break with words, a sign or a card. Each of these is a good way to ask.',
    ],
    [
      'walk-to-quiet-corner',
      'A grown-up helps me find a place for my break. They like to know what I need.',
    ],
    [
      'deep-breath',
      'Some people like slow breaths on a break. Some like to rock, jump or squeeze something soft.',
    ],
    [
      'calm',
      'After a break, I often feel better. Sometimes I need more time, and that is okay too.',
    ],
  ]),
  defineClassic('classic-loud-places', 'Loud places', [
    [
      'noisy-lunchroom',
      'Some places are loud. Lunchrooms, stores and parties can have many sounds at the same time.',
    ],
    [
      'hand-dryer',
      'Some sounds start suddenly, like a hand dryer. A hand dryer usually stops after a short time.',
    ],
    [
      'too-loud',
      'People hear sounds in different ways. A sound that is fine for someone else may hurt my ears. What I feel is real.',
    ],
    [
      'ear-defenders',
      'Ear defenders make sounds softer. Many people take them along to loud places.',
    ],
    [
      'tell-too-loud',
      'Other people may not know that a sound hurts. I can tell or show a grown-up that it is too loud.',
    ],
    [
      'take-a-break',
      'Usually there is a quieter place nearby. My grown-up can help me find it.',
    ],
    [
      'calm',
      'In a quiet place, my ears get a rest. I am learning what helps me feel comfortable.',
    ],
  ]),
];
