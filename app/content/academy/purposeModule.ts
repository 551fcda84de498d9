import type {AcademyModule} from '../../domain/academy';

export const PURPOSE_MODULE: AcademyModule = {
  id: 'purpose',
  title: 'What a story is for',
  summary: 'Information, not orders.',
  imageId: 'story-time',
  lessons: [
    {
      id: 'missing-information',
      title: 'Fill in what is missing',
      imageId: 'haircut',
      paragraphs: [
        'Most of daily life is never explained. Nobody says how long a haircut takes, why the alarm is so loud, or when the teacher is coming back. For many autistic people, not knowing is the hardest part.',
        'A story puts that information into a few calm words and pictures that can be read again and again. Its goal is understanding. Behavior may change as a result, but that is not the test of a good story.',
      ],
      example: {
        before: 'I will sit nicely at the hairdresser.',
        after:
          'A haircut usually takes about 20 minutes. When it is finished, the cape comes off.',
        explanation:
          'The first is a promise that someone else wrote. The second answers a real question: when will this end?',
      },
    },
    {
      id: 'never-a-consequence',
      title: 'Never a consequence',
      imageId: 'calm',
      paragraphs: [
        'A story that comes out right after something went wrong feels like a scolding, however gentle its words. Soon the learner may refuse every story.',
        'Read at an easy, quiet time, well before the situation. If the learner is upset, help first and leave the story for another day.',
      ],
      example: {
        before: 'Yesterday I screamed in the store and made Mom sad.',
        after:
          'Stores can be bright and noisy. Mom knows a quiet spot by the door.',
        explanation:
          'The learner does not need a record of a hard day. They need something useful for next time.',
      },
    },
    {
      id: 'celebrate',
      title: 'Celebrate, too',
      imageId: 'proud',
      paragraphs: [
        'If every story is about a problem, a story becomes a sign that something is wrong. Aim for half of your stories to be about something that the learner already does well.',
        'Say exactly what happened and why it mattered. A celebration makes the best first story.',
      ],
      example: {
        before: 'I was so good today!',
        after:
          'On Monday, I filled the dog’s water bowl. Then Max had a long drink.',
        explanation:
          'Details show what went well and the difference that it made.',
      },
      exercise:
        'Think of one thing that your learner did this week. Describe it in three sentences.',
    },
    {
      id: 'evidence',
      title: 'What to expect',
      imageId: 'books',
      paragraphs: [
        'Teacher Carol Gray developed this approach in the early 1990s and named it Social Stories™. These lessons draw on her published ideas, in our own words. She has not reviewed or endorsed Steplight.',
        'Research on stories is mixed: some studies find that they help, and others find little change. The evidence is stronger for visual schedules and video modeling.',
        'A story is one support among several. It cannot stop pain or make a loud room quiet, so change what you can about the situation first.',
      ],
    },
  ],
  quiz: [
    {
      prompt: 'What is the main goal of a story?',
      options: [
        {
          text: 'To get the learner to follow the rules',
          explanation:
            'Rules may come up, but a story explains them. It is not a tool for obedience.',
        },
        {
          text: 'To help the learner understand a situation',
          explanation:
            'A story shares information that the learner may be missing. Any change in behavior follows from that.',
        },
        {
          text: 'To give the learner reading practice',
          explanation:
            'A story may be listened to and never read. What counts is the information in it.',
        },
      ],
      answerIndex: 1,
    },
    {
      prompt:
        'Noah threw his shoes at the door a minute ago and is still crying. What now?',
      options: [
        {
          text: 'Read him the story about shoes',
          explanation:
            'Read now, the story would feel like a punishment, and he is too upset to take it in.',
        },
        {
          text: 'Have him read the story aloud before he can play',
          explanation:
            'That makes the story a consequence, and he may refuse the next one.',
        },
        {
          text: 'Help him feel calm, and read another day',
          explanation:
            'Help comes first. Stories belong to calm moments, apart from what went wrong.',
        },
      ],
      answerIndex: 2,
    },
    {
      prompt:
        'About how many of your stories would ideally celebrate something?',
      options: [
        {
          text: 'Half of them',
          explanation:
            'Then a story is as likely to be good news as to be about something hard.',
        },
        {
          text: 'One, at the start',
          explanation:
            'A celebration is a good start, but they need to keep coming.',
        },
        {
          text: 'None of them',
          explanation:
            'Then every story would tell the learner that something is wrong.',
        },
      ],
      answerIndex: 0,
    },
    {
      prompt: 'Which sentence celebrates best?',
      options: [
        {
          text: 'I am the best helper in the whole wide world.',
          explanation:
            'This is not literally true, and it does not say what the learner did.',
        },
        {
          text: 'I held the door, so Dad got the stroller in.',
          explanation: 'It says exactly what happened and why it mattered.',
        },
        {
          text: 'For once, I did not make a fuss.',
          explanation:
            'This brings up past trouble and names nothing that went well.',
        },
      ],
      answerIndex: 1,
    },
    {
      prompt: 'What does research say about stories?',
      options: [
        {
          text: 'They work for everyone if read every day',
          explanation:
            'No support works for everyone, and more readings do not guarantee anything.',
        },
        {
          text: 'They can replace other supports',
          explanation:
            'A story cannot make a room quieter or give someone a way to communicate.',
        },
        {
          text: 'They help some learners and not others',
          explanation:
            'Some studies find a benefit and others do not. Watch whether a story helps your learner.',
        },
      ],
      answerIndex: 2,
    },
  ],
};
