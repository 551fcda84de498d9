import {defineClassic} from './defineClassic';

export const APPOINTMENT_STORIES = [
  defineClassic('classic-haircut', 'Getting a haircut', [
    [
      'long-hair',
      'My hair grows a little every day. When it gets long, it may be time for a haircut.',
    ],
    [
      'hair-salon',
      'Many people get a haircut at a salon or a barbershop. A grown-up I know comes with me.',
    ],
    [
      'haircut-cape',
      'There is a chair that goes up and down. A cape keeps most of the cut hair off my clothes.',
    ],
    [
      'spray-hair',
      'Sometimes the hairdresser sprays water on my hair. It may feel cool and wet.',
    ],
    [
      'haircut',
      'Scissors make a snipping sound, and clippers buzz. Hair has no feeling in it, but the comb may tug a little.',
    ],
    [
      'haircut-break',
      'Sometimes the sounds or the tickly bits of hair feel like too much. I can ask for a break. The hairdresser knows how to wait.',
    ],
    [
      'new-haircut',
      'When the haircut is finished, the cape comes off. My hair is shorter, and I am still me.',
    ],
  ]),
  defineClassic('classic-dentist', 'Going to the dentist', [
    [
      'healthy-teeth',
      'My teeth help me bite and chew. Brushing helps to keep them healthy.',
    ],
    [
      'dentist',
      'A dentist is a doctor for teeth. Many people have a checkup two times a year.',
    ],
    [
      'dentist-waiting-room',
      'Usually there is some waiting first. Some children bring a toy or a book from home.',
    ],
    [
      'dentist-chair',
      'The big chair leans back slowly. A bright light helps the dentist see. Some children wear sunglasses.',
    ],
    [
      'count-teeth',
      'The dentist wears gloves and a mask. When my mouth is open, the dentist counts my teeth with a small mirror.',
    ],
    [
      'clean-teeth',
      'Sometimes my teeth are cleaned with a brush that spins and hums. The toothpaste may taste different from mine.',
    ],
    [
      'dentist-pause',
      'I can raise my hand if I need a break. That tells the dentist to pause.',
    ],
    [
      'leave-the-dentist',
      'When the checkup is finished, the chair comes back up. Now we know how my teeth are doing, and it is time to leave.',
    ],
  ]),
  defineClassic('classic-doctor', 'A checkup with the doctor', [
    [
      'doctor',
      'Doctors help people stay healthy. At a checkup, the doctor sees how my body is growing.',
    ],
    [
      'doctor-waiting-room',
      'A grown-up I know comes with me. Usually we wait until someone calls my name.',
    ],
    [
      'measure-height',
      'A nurse usually measures how tall I am. A scale shows how much I weigh.',
    ],
    [
      'listen-to-heart',
      'The doctor listens to my heart with a stethoscope. It may feel cold at first.',
    ],
    [
      'check-ears',
      'The doctor may shine a small light into my ears and my mouth. This usually takes a few seconds.',
    ],
    [
      'ask-the-doctor',
      'It is okay to want to know what happens next. I can ask the doctor to show me first.',
    ],
    [
      'after-the-shot',
      'Some checkups have a shot, and some do not. A shot can hurt for a short time. My grown-up stays with me.',
    ],
    [
      'leave-the-doctor',
      'When the checkup is finished, we leave. Checkups help my family take care of me.',
    ],
  ]),
];
