import type {AcademyModule} from '../../domain/academy';

export const CLARITY_MODULE: AcademyModule = {
  id: 'clarity',
  title: 'Clear and true',
  summary: 'Say exactly what you mean.',
  imageId: 'pencil',
  lessons: [
    {
      id: 'literal-words',
      title: 'Say what you mean',
      imageId: 'write',
      paragraphs: [
        'Many autistic people take words at face value. “In a second” is then a broken promise, and “butterflies in my stomach” is alarming.',
        'Read each sentence as if every word were exactly true. If the meaning changes, choose plainer words. Be honest about discomfort as well: if something may hurt, say so calmly.',
      ],
      example: {
        before: 'The shot is a piece of cake. It is over in no time.',
        after:
          'A shot can hurt for a short time. It usually takes less than a minute.',
        explanation:
          'A learner who was told the truth has a reason to trust the next story.',
      },
    },
    {
      id: 'room-for-change',
      title: 'Leave room for change',
      imageId: 'clock',
      paragraphs: [
        'A story can be remembered word for word. If it says “always” and one day is different, the story has made that day harder.',
        'Use “usually”, “sometimes”, “about” and “may” for anything that you cannot guarantee. Keep “always” and “never” for the few things that are certain.',
      ],
      example: {
        before: 'Dad always picks me up at 3:00.',
        after:
          'Dad usually picks me up at about 3:00. Sometimes Grandma comes instead.',
        explanation:
          'This is still true on the day that Dad is stuck in traffic.',
      },
    },
    {
      id: 'one-idea',
      title: 'One idea at a time',
      imageId: 'swim',
      paragraphs: [
        'Give each sentence one idea, and each page one to three sentences. A young child may do best with just a few words on a page.',
        'Use the words that the learner uses, and keep to the same word for the same thing. If it is a “break” on page 2, do not call it a “rest” on page 3.',
      ],
      example: {
        before:
          'When we get to the pool, which might be busy, we change our clothes and then take a shower before we can get in.',
        after:
          'At the pool, we change our clothes. Next, we take a shower. Then it is time to swim.',
        explanation:
          'Three short sentences give the events in the order that they happen.',
      },
    },
    {
      id: 'three-parts',
      title: 'Beginning, middle and end',
      imageId: 'read',
      paragraphs: [
        'The beginning names the topic, starting from something familiar. The middle adds the details in order. The end sums up and reassures.',
        'Say how the learner will know that the event is over, and what comes next. That is often the page that matters most.',
      ],
      example: {
        before: 'Then the dentist cleans my teeth. The end.',
        after:
          'When the checkup is finished, the chair comes back up. Then we go home.',
        explanation: 'The story no longer stops at the hardest moment.',
      },
      exercise:
        'Open a classic story. Find where its beginning, middle and end each start.',
    },
  ],
  quiz: [
    {
      prompt: 'Which sentence is still true when it is taken literally?',
      options: [
        {
          text: 'The teacher keeps an eye on us.',
          explanation:
            'Taken literally, this is a strange and worrying picture.',
        },
        {
          text: 'The teacher watches us play.',
          explanation: 'It means exactly what it says.',
        },
        {
          text: 'The teacher will be back in a second.',
          explanation:
            'The teacher will almost certainly take longer than one second.',
        },
      ],
      answerIndex: 1,
    },
    {
      prompt: 'Lunch is at 12:00 on most days. Which sentence is best?',
      options: [
        {
          text: 'Lunch is always at 12:00.',
          explanation: 'One late lunch would make the story wrong.',
        },
        {
          text: 'Lunch happens at some point in the day.',
          explanation: 'This is true, but too vague to help.',
        },
        {
          text: 'Lunch is usually at 12:00.',
          explanation:
            'It gives the useful fact and leaves room for a different day.',
        },
      ],
      answerIndex: 2,
    },
    {
      prompt: 'A blood test may hurt. What can the story say?',
      options: [
        {
          text: 'It may sting for a short time.',
          explanation:
            'Calm honesty prepares the learner and keeps their trust.',
        },
        {
          text: 'It will not hurt one bit.',
          explanation:
            'If it does hurt, the learner has a reason to doubt every story.',
        },
        {
          text: 'Brave children do not even feel it.',
          explanation: 'This is untrue, and it adds shame to the pain.',
        },
      ],
      answerIndex: 0,
    },
    {
      prompt:
        'Page 1 calls it a “quiet corner”. What do you call it on page 4?',
      options: [
        {
          text: 'The calm zone, for some variety',
          explanation: 'The learner may think that this is a different place.',
        },
        {
          text: 'That place I mentioned earlier',
          explanation: 'This makes the learner work out what you mean.',
        },
        {
          text: 'The quiet corner',
          explanation:
            'The same word for the same thing is the easiest to follow.',
        },
      ],
      answerIndex: 2,
    },
    {
      prompt: 'What belongs on the last page?',
      options: [
        {
          text: 'A warning about what happens otherwise',
          explanation: 'A threat turns the whole story into a demand.',
        },
        {
          text: 'How it ends, and what comes next',
          explanation: 'Knowing that there is an end makes the middle easier.',
        },
        {
          text: 'The first part of a new topic',
          explanation: 'A new topic needs its own story.',
        },
      ],
      answerIndex: 1,
    },
  ],
};
