import type {AcademyModule} from '../../domain/academy';

export const SHARING_MODULE: AcademyModule = {
  id: 'sharing',
  title: 'Sharing your story',
  summary: 'Pictures, reading, revising.',
  imageId: 'camera',
  lessons: [
    {
      id: 'pictures',
      title: 'Pick pictures that explain',
      imageId: 'take-a-break',
      paragraphs: [
        'Use one uncluttered picture on each page, showing what the words say. Show what helps, not what goes wrong.',
        'Photos are good for a particular place or person. But some learners take every detail as part of the message, down to the color of a shirt. For them, a simple drawing carries over to other days more easily.',
      ],
      example: {
        before:
          'A photo of a crowded room, with the learner crying in a corner.',
        after: 'A close photo of the beanbag in the quiet corner.',
        explanation:
          'The picture has one subject, and the learner would not mind who saw it.',
      },
    },
    {
      id: 'first-reading',
      title: 'The first reading',
      imageId: 'story-time',
      paragraphs: [
        'Choose a calm time and a comfortable place. Sit side by side, and start simply: “I wrote this story for you.”',
        'Go at the learner’s pace. They may be listening while they move or look away. Do not quiz them, and stop if they have had enough. If you record your voice, they can listen again whenever they like.',
      ],
      example: {
        before: '“Now, tell me. What are you going to do next time?”',
        after: '“That’s the story. It’s here whenever you want it.”',
        explanation:
          'Without a test at the end, the story stays a safe thing to come back to.',
      },
    },
    {
      id: 'routine',
      title: 'Read ahead of time',
      imageId: 'calendar',
      paragraphs: [
        'For a new event, many learners like a few readings in the days before, and one more on the day. Others worry if they hear too early. Let what you know about the learner decide.',
        'Share the story with the other people in it, so that everyone uses the same words. Leave out anything private before you pass it on.',
      ],
      exercise:
        'Export a story as a PDF, and give a copy to one other person who supports your learner.',
    },
    {
      id: 'review',
      title: 'Watch, revise and keep',
      imageId: 'seedling',
      paragraphs: [
        'Notice what happens over the next week or two. Does the learner ask for the story, use its words or seem more at ease? If not, look at the situation again. You may have answered the wrong question.',
        'Update the story when the facts change, and tell the learner what is new. When it is no longer needed, read it less often, but keep it. It may become a celebration.',
      ],
      example: {
        before: 'I am learning about fire drills.',
        after:
          'I have been in three fire drills. I know the way to our meeting place.',
        explanation:
          'An old story has become a record of what the learner has achieved.',
      },
    },
  ],
  quiz: [
    {
      prompt:
        'Which picture suits a page about waiting at the doctor’s office?',
      options: [
        {
          text: 'A collage of everything in the building',
          explanation: 'With so much to look at, the point gets lost.',
        },
        {
          text: 'A child shouting, with a red X on top',
          explanation: 'This shows what goes wrong, and the X is easy to miss.',
        },
        {
          text: 'A child on a chair with a book',
          explanation:
            'It has one clear subject, and it shows something that helps.',
        },
      ],
      answerIndex: 2,
    },
    {
      prompt:
        'Zoe thinks that her story only applies when she wears the shirt in its photos. What may help?',
      options: [
        {
          text: 'Swapping the photos for simple drawings',
          explanation:
            'With fewer details, the idea carries over to other days more easily.',
        },
        {
          text: 'Taking sharper photos of her in the shirt',
          explanation:
            'More detail would tie the story even more closely to that shirt.',
        },
        {
          text: 'Reading the story more often',
          explanation: 'More readings would repeat the same misunderstanding.',
        },
      ],
      answerIndex: 0,
    },
    {
      prompt: 'Eli rocks and looks away while you read. What do you do?',
      options: [
        {
          text: 'Pause until he sits still and looks',
          explanation:
            'He may listen best while he moves. Waiting turns the story into a demand.',
        },
        {
          text: 'Keep reading, at a pace that suits him',
          explanation:
            'Moving and looking away can be part of listening. Stop if he shows that he has had enough.',
        },
        {
          text: 'Ask questions to check on him',
          explanation: 'A quiz adds pressure and makes the story less welcome.',
        },
      ],
      answerIndex: 1,
    },
    {
      prompt: 'After two weeks, a story does not seem to help. What next?',
      options: [
        {
          text: 'Look at the situation again',
          explanation:
            'The cause may be something that you missed, or something that a story cannot change.',
        },
        {
          text: 'Add some firmer instructions',
          explanation:
            'More pressure will not supply the information that is missing.',
        },
        {
          text: 'Read it five times a day from now on',
          explanation:
            'Repeating the wrong answer does not make it the right one.',
        },
      ],
      answerIndex: 0,
    },
    {
      prompt: 'The learner no longer needs a story. What do you do with it?',
      options: [
        {
          text: 'Delete it without saying anything',
          explanation:
            'A familiar story that vanishes can be upsetting, and it may be needed again.',
        },
        {
          text: 'Keep it, and celebrate what was learned',
          explanation:
            'It stays there to look back on, and it can become a story about success.',
        },
        {
          text: 'Go on reading it every day, just in case',
          explanation: 'A story that is no longer needed can become a chore.',
        },
      ],
      answerIndex: 1,
    },
  ],
};
