import {listStoryHints} from '../../app/domain/storyCoach';

const FOUR_DESCRIPTIONS =
  'The bus is yellow. It comes at eight. It has many seats. The driver knows the way.';

function listRules(...pageTexts: string[]) {
  return listStoryHints(pageTexts).map(({rule}) => rule);
}

test('an empty draft has no hints', () => {
  expect(listStoryHints(['', '  '])).toEqual([]);
});

test.each([
  ['secondPerson', 'You ride the bus.'],
  ['secondPerson', 'This is your seat.'],
  ['secondPerson', 'You’re on the bus.'],
  ['demand', 'I should share.'],
  ['demand', 'Sam MUST wait.'],
  ['demand', 'I shouldn’t shout.'],
  ['demand', 'Everyone has to line up.'],
  ['judgment', 'Hitting is naughty.'],
  ['judgment', 'I am a good boy.'],
  ['compliance', 'I make eye contact.'],
  ['compliance', 'I look at my teacher’s eyes.'],
  ['absolute', 'The bus always comes at eight.'],
  ['idiom', 'The test is a piece of cake.'],
  ['longSentence', `The bus is ${'very '.repeat(17)}long.`],
])('reports %s for "%s"', (rule, text) => {
  expect(listRules(text)).toEqual([rule]);
});

test.each([
  'My young cousin has a badge.',
  'Mustard is on my shoulder.',
  'People say thank you.',
  'I do not have to join in.',
  'My teacher asks, “Do you need help?”',
  'The sign says "You must wash your hands."',
])('reports nothing for "%s"', text => {
  expect(listRules(text)).toEqual([]);
});

test('a hint names its lesson, its first excerpt and each of its pages once', () => {
  const hints = listStoryHints([
    'This is your seat. It is yours.',
    'The bus is yellow.',
    'Mom waves to you.',
  ]);

  expect(hints).toEqual([
    {
      rule: 'secondPerson',
      lesson: {moduleId: 'voice', lessonId: 'point-of-view'},
      excerpt: 'your',
      pageIndexes: [0, 2],
    },
  ]);
});

test('the hints of one page quote that page only', () => {
  const hints = listStoryHints(
    ['This is your seat.', 'Mom waves to you.', 'It is never late.'],
    1,
  );

  expect(hints).toMatchObject([{excerpt: 'you', pageIndexes: [1]}]);
});

describe('the instruction count', () => {
  test('allows one coaching sentence with four descriptions', () => {
    expect(listRules(FOUR_DESCRIPTIONS, 'I can ask for help.')).toEqual([]);
  });

  test('reports one coaching sentence with three descriptions', () => {
    const text = 'It is a bus. It is big. It is yellow. I can ask for help.';

    expect(listRules(text)).toEqual(['tooManyInstructions']);
  });

  test('allows a draft that has only its first sentence', () => {
    expect(listRules('I can ask for help.')).toEqual([]);
  });

  test.each([
    'Sit down.',
    'Then wait.',
    'Don’t run.',
    'No pushing.',
    'I will try to listen.',
    'I won’t shout.',
    'I need to be careful.',
  ])('reports "%s" as a second coaching sentence', text => {
    expect(
      listRules(
        FOUR_DESCRIPTIONS,
        FOUR_DESCRIPTIONS,
        'I can ask for help.',
        text,
      ),
    ).toEqual(['tooManyInstructions']);
  });

  test.each([
    'I can hear the engine.',
    'I will see my friends.',
    'Stop signs are red.',
    'Waiting can be hard.',
  ])('counts "%s" as a description', text => {
    expect(listRules(FOUR_DESCRIPTIONS, 'I can ask for help.', text)).toEqual(
      [],
    );
  });

  test('treats each line of an unpunctuated list as a sentence', () => {
    expect(listRules('sit down\nlisten')).toEqual(['tooManyInstructions']);
  });
});
