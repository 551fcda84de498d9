import type {AcademyModule} from '../../domain/academy';

export const BALANCE_MODULE: AcademyModule = {
  id: 'balance',
  title: 'The right balance',
  summary: 'Describe more, direct less.',
  imageId: 'balance-scale',
  lessons: [
    {
      id: 'sentence-types',
      title: 'Two kinds of sentences',
      imageId: 'swing',
      paragraphs: [
        'A describing sentence tells how things are. It may give a fact, a reason, or what other people know or feel: “The bell means that recess is over.”',
        'A coaching sentence suggests what to do: “I can walk to the door.” Orders and promises count as coaching too, but a gentle “I can” or “I will try” leaves room for a hard day.',
      ],
      example: {
        before: 'I will wait my turn.',
        after:
          'One person uses the swing at a time. When Ana gets off, it is my turn.',
        explanation:
          'The description shows how turns work, which the promise never did.',
      },
    },
    {
      id: 'four-to-one',
      title: 'Four to one',
      imageId: 'circle-time',
      paragraphs: [
        'Write at least four describing sentences for each coaching sentence, and coach the learner no more than once in a story. A story with no coaching at all is fine.',
        'With more than that, a story becomes a list of rules. If you need to show steps in order, make a schedule instead.',
      ],
      example: {
        before: 'I will sit down. I will listen. I will raise my hand.',
        after:
          'At circle time, we sit on the rug. Many children have ideas. It is easier to hear one at a time. A raised hand means, “I have an idea.” I can raise my hand.',
        explanation: 'Four sentences explain, so one suggestion is enough.',
      },
      exercise:
        'Count the coaching sentences in your draft. Keep the most useful one, and turn the others into descriptions.',
    },
    {
      id: 'real-options',
      title: 'Offer a real option',
      imageId: 'ear-defenders',
      paragraphs: [
        'Spend your one coaching sentence on something that helps the learner: asking for a break, asking for help or using ear defenders.',
        'Do not ask for eye contact, “quiet hands” or plain obedience. Many autistic people say that eye contact is uncomfortable or makes listening harder, and that movements such as rocking help them stay calm. Every learner also needs to know that they may say no.',
      ],
      example: {
        before: 'I will have quiet hands and look at my teacher’s eyes.',
        after:
          'People listen in different ways. I can hold my fidget toy while I listen.',
        explanation: 'The aim was listening, and this supports it.',
      },
    },
    {
      id: 'helpers',
      title: 'Say who will help',
      imageId: 'help',
      paragraphs: [
        'The learner is not the only one with a part to play. Tell what the people around them will do.',
        'Then make sure that it happens. If the story says that a break card works, everyone needs to honor that card, from the very first time.',
      ],
      example: {
        before: 'I need to calm myself down.',
        after:
          'Ms. Lee knows what my break card means. She helps me find a quiet place.',
        explanation: 'The learner is no longer alone with the problem.',
      },
    },
  ],
  quiz: [
    {
      prompt: 'Which of these is a describing sentence?',
      options: [
        {
          text: 'The bus stops at the corner of my street.',
          explanation: 'It gives a fact and asks nothing of the learner.',
        },
        {
          text: 'I will try to stay in my seat.',
          explanation:
            'This is gentle, but it suggests what to do, so it is coaching.',
        },
        {
          text: 'I can ask the driver for help.',
          explanation: 'This offers an option, so it is coaching.',
        },
      ],
      answerIndex: 0,
    },
    {
      prompt:
        'A story has one coaching sentence. How many describing sentences does it need?',
      options: [
        {
          text: 'At least one',
          explanation:
            'With one of each, half of the story would be instructions.',
        },
        {
          text: 'At least two',
          explanation:
            'That is closer, but most of the story needs to explain.',
        },
        {
          text: 'At least four',
          explanation: 'Four to one keeps the story about understanding.',
        },
      ],
      answerIndex: 2,
    },
    {
      prompt:
        'Your draft is seven steps for getting dressed. What is the best fix?',
      options: [
        {
          text: 'Start each of the steps with “I will try”',
          explanation:
            'They would be gentler, but there would still be seven instructions.',
        },
        {
          text: 'Turn the steps into a picture schedule',
          explanation:
            'Schedules show steps in order. Stories explain situations.',
        },
        {
          text: 'Add a reward on the last page',
          explanation:
            'A reward does not turn a list of steps into an explanation.',
        },
      ],
      answerIndex: 1,
    },
    {
      prompt: 'Which coaching sentence serves the learner?',
      options: [
        {
          text: 'I can show my card to take a break.',
          explanation: 'It gives the learner a way to meet their own need.',
        },
        {
          text: 'I can keep my hands still and quiet.',
          explanation:
            'Moving may be how the learner stays calm. This takes that away.',
        },
        {
          text: 'I can look people in the eye when they talk.',
          explanation:
            'Eye contact can be uncomfortable, and listening does not depend on it.',
        },
      ],
      answerIndex: 0,
    },
    {
      prompt:
        'The story says that the teacher allows breaks. What do you do before reading it?',
      options: [
        {
          text: 'Add that breaks are for good days only',
          explanation: 'Breaks are needed most on hard days.',
        },
        {
          text: 'Nothing, since the learner will tell the teacher',
          explanation:
            'If the first request is refused, the story has broken a promise.',
        },
        {
          text: 'Agree on it with the teacher',
          explanation:
            'A story can only be trusted if the people in it do what it says.',
        },
      ],
      answerIndex: 2,
    },
  ],
};
