import type {AcademyModule} from '../../domain/academy';

export const VOICE_MODULE: AcademyModule = {
  id: 'voice',
  title: 'A kind voice',
  summary: 'No blame and no pressure.',
  imageId: 'heart',
  lessons: [
    {
      id: 'point-of-view',
      title: '“I” or “they”, not “you”',
      imageId: 'seat-belt',
      paragraphs: [
        '“You” points a finger. Even a friendly sentence starts to sound like an order.',
        'Write as “I” or “we” for most young children. For teens and adults, the third person often feels more respectful: use a name, or write about “many people”, as a magazine would.',
      ],
      example: {
        before: 'You wear a seat belt when you are in the car.',
        after:
          'People wear seat belts in cars. My seat belt helps keep me safe.',
        explanation: 'The facts are the same, but nobody is being told off.',
      },
    },
    {
      id: 'no-demands',
      title: 'Give the reason',
      imageId: 'library',
      paragraphs: [
        '“Should”, “must” and “have to” add pressure and no information. The learner has probably heard the rule many times already.',
        'When one of these words turns up in your draft, ask yourself why the rule exists. Write that down instead.',
      ],
      example: {
        before: 'I must be quiet in the library.',
        after:
          'Many people come to the library to read. Quiet voices make reading easier.',
        explanation:
          'A reason still makes sense in the next quiet place. A bare rule does not.',
      },
    },
    {
      id: 'no-judgments',
      title: 'Leave out labels',
      imageId: 'share',
      paragraphs: [
        'Words such as “bad”, “naughty” and “rude” judge the person, and a story repeats them at every reading. Even “good girl” suggests that she could stop being one.',
        'Never put a difficult behavior in the learner’s own voice. If it needs a mention, speak of people in general, then move on to what helps.',
      ],
      example: {
        before: 'I am naughty when I grab toys.',
        after:
          'Sometimes two children want the same toy. A grown-up can help them take turns.',
        explanation:
          'The situation is described, and the learner’s picture of themselves is left unharmed.',
      },
    },
    {
      id: 'no-mind-reading',
      title: 'Do not decide their feelings',
      imageId: 'birthday-party',
      paragraphs: [
        'Writing as “I” puts words in someone’s mouth. “I love parties” may be untrue, and it tells the learner that what they really feel is a mistake.',
        'State a feeling as a fact only if the learner has told or shown you. Otherwise, offer it as something that may happen.',
      ],
      example: {
        before: 'I will have so much fun at the party!',
        after:
          'Some people enjoy parties. Some like to stay for a short time. Both are okay.',
        explanation: 'This stays true however the party turns out.',
      },
      exercise:
        'Read your draft aloud as if it were about you. Change any line that you would not like to hear.',
    },
  ],
  quiz: [
    {
      prompt: 'Which sentence has the best point of view for a story?',
      options: [
        {
          text: 'You hang your coat on the hook.',
          explanation: '“You” makes this sound like an order.',
        },
        {
          text: 'Hang your coat up right away.',
          explanation: 'This is an order, and it gives no information.',
        },
        {
          text: 'My coat has its own hook.',
          explanation:
            'It is in the first person, and it simply tells how things are.',
        },
      ],
      answerIndex: 2,
    },
    {
      prompt: 'What is the best rewrite of “I must wash my hands”?',
      options: [
        {
          text: 'Soap and water wash germs away.',
          explanation: 'The reason takes the place of the demand.',
        },
        {
          text: 'I really should wash my hands.',
          explanation: '“Should” carries the same pressure as “must”.',
        },
        {
          text: 'Good children wash their hands.',
          explanation: 'This judges the child and still gives no reason.',
        },
      ],
      answerIndex: 0,
    },
    {
      prompt:
        'Sam sometimes hits when he is angry. Which sentence belongs in his story?',
      options: [
        {
          text: 'Sometimes I hit people when I am angry.',
          explanation:
            'In his own voice, this becomes part of how Sam sees himself.',
        },
        {
          text: 'Everyone feels angry sometimes.',
          explanation:
            'It accepts the feeling without blame, and leads on to what helps.',
        },
        {
          text: 'Hitting is a bad thing to do.',
          explanation:
            'A label does not help Sam understand anger or know his options.',
        },
      ],
      answerIndex: 1,
    },
    {
      prompt: 'What is the trouble with “I love going to the dentist”?',
      options: [
        {
          text: 'It is too short to be useful',
          explanation:
            'Short sentences are good. The trouble is what this one claims.',
        },
        {
          text: 'It may not be how the learner feels',
          explanation:
            'It decides the learner’s feelings for them, and one untrue line puts the rest in doubt.',
        },
        {
          text: 'It is written in the first person',
          explanation:
            'The first person is fine, as long as the sentence is true for the learner.',
        },
      ],
      answerIndex: 1,
    },
    {
      prompt:
        'You are writing for a 17-year-old who is starting a job. Which opening fits?',
      options: [
        {
          text: 'Many workers take a break at noon.',
          explanation:
            'The third person reads like an article, which suits an older reader.',
        },
        {
          text: 'I am a big boy with a job now.',
          explanation:
            'This talks down to him. Match the voice to the learner’s age.',
        },
        {
          text: 'You need to know the rules at work.',
          explanation: '“You need to” sounds like a warning.',
        },
      ],
      answerIndex: 0,
    },
  ],
};
