import type {AcademyModule} from '../../domain/academy';

export const PREPARATION_MODULE: AcademyModule = {
  id: 'preparation',
  title: 'Understand it first',
  summary: 'Watch, ask, pick one topic.',
  imageId: 'magnifying-glass',
  lessons: [
    {
      id: 'observe',
      title: 'Look before you write',
      imageId: 'magnifying-glass',
      paragraphs: [
        'Our first guess about why something is hard is often wrong. Watch the situation at least twice, from where the learner stands. What can be heard, smelled and felt there? What happens just before?',
        'Notice the times when it goes well, too. And when distress is new or sudden, check for pain or illness before you write anything.',
      ],
      example: {
        before: 'Washing hands is important. Germs make people sick.',
        after:
          'The hand dryer is loud. There are also paper towels by the sink.',
        explanation:
          'Ava already knew about germs. Watching showed that she was avoiding the dryer.',
      },
    },
    {
      id: 'ask',
      title: 'Ask the learner',
      imageId: 'listen',
      paragraphs: [
        'The learner knows the most about how it feels. Ask in the way that suits them: talking, drawing, pointing at photos or using a communication device. Leave plenty of time for an answer.',
        'Then ask others who are there, such as a parent, an aide or a bus driver. Each sees a different part of the day.',
      ],
      exercise:
        'Take three photos of the place. Put them on a choice board, and ask which part is the hardest.',
    },
    {
      id: 'one-topic',
      title: 'One story, one topic',
      imageId: 'target',
      paragraphs: [
        '“School” is too big for one story. “Where my coat goes” is about right. If you cannot say the topic in one short sentence, you have two stories.',
        'Let the title name the topic in a neutral or positive way. A question that the learner might ask makes a good title.',
      ],
      example: {
        before: 'No more pushing, shouting or running at school',
        after: 'Who goes first in line?',
        explanation:
          'One question, with an answer, takes the place of three complaints.',
      },
    },
    {
      id: 'six-questions',
      title: 'Answer six questions',
      imageId: 'line-up',
      paragraphs: [
        'Check your notes against six questions: where, when, who, what, how and why. “Why” is the one most often left out, because it seems obvious to the writer.',
        'Get the facts right. If you do not know which room the appointment is in, call and ask, or leave it out.',
      ],
      example: {
        before: 'We line up.',
        after:
          'After recess, my class lines up by the blue door. A line helps everyone fit through.',
        explanation: 'Two short sentences now tell when, who, where and why.',
      },
    },
  ],
  quiz: [
    {
      prompt:
        'Mia runs out of the gym every Tuesday. What is the best first step?',
      options: [
        {
          text: 'Watch what happens there on Tuesdays',
          explanation:
            'You may find a whistle, an echo or a different teacher. The cause decides what to write.',
        },
        {
          text: 'Write a story about staying with the class',
          explanation:
            'Without the cause, the story may answer a question that Mia does not have.',
        },
        {
          text: 'Reuse a story that helped another child',
          explanation: 'That child may have left for a very different reason.',
        },
      ],
      answerIndex: 0,
    },
    {
      prompt: 'Leo does not speak. How can you learn his view?',
      options: [
        {
          text: 'Rely on what the adults around him think',
          explanation: 'Adults see only part of it. Leo has a view of his own.',
        },
        {
          text: 'Wait until he is able to tell you in words',
          explanation:
            'Speech is only one way to communicate, and he needs support now.',
        },
        {
          text: 'Offer photos of the place for him to point to',
          explanation:
            'Photos, drawings and communication devices all let a learner take part.',
        },
      ],
      answerIndex: 2,
    },
    {
      prompt: 'Which topic is the right size for one story?',
      options: [
        {
          text: 'Getting along with other people',
          explanation:
            'This would take dozens of stories. Pick one moment from it.',
        },
        {
          text: 'What happens when the bus is late',
          explanation: 'It is one situation, with a clear start and end.',
        },
        {
          text: 'Mornings, meals and bedtime',
          explanation:
            'These are three topics, and each needs a story of its own.',
        },
      ],
      answerIndex: 1,
    },
    {
      prompt:
        '“On Fridays, my class goes to the library.” What does this leave out?',
      options: [
        {
          text: 'When',
          explanation: '“On Fridays” tells when.',
        },
        {
          text: 'Where',
          explanation: '“To the library” tells where.',
        },
        {
          text: 'Why',
          explanation:
            'The reason is easy to forget. You could add, “We go to choose new books.”',
        },
      ],
      answerIndex: 2,
    },
    {
      prompt:
        'A child who loved meals suddenly cries at every one. What comes first?',
      options: [
        {
          text: 'Checking for pain or illness',
          explanation:
            'A sudden change can mean a toothache, a sore throat or a stomach problem. No story can help with those.',
        },
        {
          text: 'A story about healthy food',
          explanation:
            'The child already liked eating, so missing information is unlikely to be the cause.',
        },
        {
          text: 'A reward for each finished plate',
          explanation:
            'A reward could push the child to eat through pain that nobody has found yet.',
        },
      ],
      answerIndex: 0,
    },
  ],
};
