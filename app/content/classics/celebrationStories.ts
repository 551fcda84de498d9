import {defineClassic} from './defineClassic';

export const CELEBRATION_STORIES = [
  defineClassic('classic-tried-something-new', 'I tried something new', [
    [
      'look-at-slide',
      'There are many things that I have not tried yet. One day, the big slide was new to me.',
    ],
    [
      'watch-slide',
      'First, I watched someone else go down. Watching is one way to learn.',
    ],
    [
      'climb-slide',
      'I took the time that I needed. When I felt ready, I climbed the steps.',
    ],
    ['slide', 'Then I went down the slide. I tried something new!'],
    [
      'slide-cheer',
      'My grown-up smiled and said, “That was brave.” Brave means trying something even when it feels a little scary.',
    ],
    [
      'playground',
      'I may like some new things and not like others. Both are okay. Trying is something to be proud of.',
    ],
  ]),
  defineClassic('classic-i-helped', 'I helped at home', [
    [
      'family',
      'In a family, people help each other. Helping means doing part of a job with someone, or for someone.',
    ],
    [
      'see-dinner-cooking',
      'One day, dinner was almost ready. The table was still empty.',
    ],
    [
      'carry-plates',
      'I carried the plates to the table. I held them carefully with two hands.',
    ],
    [
      'set-the-table',
      'I put out one plate for each person. Soon the table was ready.',
    ],
    [
      'thanks-for-helping',
      'My grown-up said, “Thanks for helping.” People often feel glad when someone helps them.',
    ],
    [
      'family-dinner',
      'Then it was time to eat. My work made a difference. I am an important part of my family.',
    ],
  ]),
];
