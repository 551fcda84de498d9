import {parseStepList} from '../../app/domain/parseStepList';

describe('parseStepList', () => {
  test.each([
    ['line feeds', 'Wake up\nEat\nBus'],
    ['CRLF and blank lines', '\r\nWake up\r\n\r\nEat\r\nBus\r\n'],
    ['a BOM and non-breaking spaces', '\ufeffWake\u00a0up\nEat\u00a0\nBus'],
    ['dashes and asterisks', '- Wake up\n-Eat\n  * Bus'],
    ['word processor bullets', '•\tWake up\n\uf0b7\tEat\n◦ Bus'],
    ['numbers', '1. Wake up\n2)Eat\n(3) Bus'],
    ['numbers with dashes and colons', '1 - Wake up\n2: Eat\nStep 3: Bus'],
    ['a spreadsheet column of numbers', '1\tWake up\n2\tEat\n3\tBus'],
    ['letters', 'a) Wake up\nb. Eat\n(c) Bus'],
    ['checkboxes', '- [ ] Wake up\n[x] Eat\n☑️ Bus'],
    ['Markdown', '# Morning\n1. **Wake up**\n2. Eat\n---\n3. Bus'],
    ['a heading', 'Morning routine:\nWake up\nEat\nBus'],
    ['a comma after each line', 'Wake up,\nEat,\nBus.'],
    ['commas', 'Wake up, Eat,Bus'],
    ['commas and a final "and"', 'Wake up, Eat, and Bus.'],
    ['commas under a heading', 'Today:\nWake up, Eat, Bus\n'],
    ['semicolons', 'Wake up; Eat;\nBus'],
    ['"first" and "then"', 'First Wake up, then Eat and then Bus'],
    ['"next" and "finally"', 'First, Wake up. Next, Eat. Finally Bus.'],
    ['arrows', 'Wake up -> Eat → Bus'],
    ['numbers within one line', '1. Wake up 2. Eat 3. Bus'],
    ['bullets within one line', '• Wake up • Eat • Bus'],
  ])('reads a list with %s', (_description, text) => {
    expect(parseStepList(text)).toEqual(['Wake up', 'Eat', 'Bus']);
  });

  test.each([
    '7:30 breakfast',
    '7.30 breakfast',
    '8 - 9 swimming',
    '2 minutes of brushing',
    '5-minute break',
    'Bed at 8 p.m.',
    'First aid',
    'Mac and cheese',
    'See Dr. Lee',
    'Snack (apple, banana)',
    'Walk 1,000 steps',
    'Step stool',
    '🪥 Brush teeth',
    'اغسل يديك',
  ])('keeps "%s" as one unchanged step', text => {
    expect(parseStepList(text)).toEqual([text]);
  });

  test('keeps commas inside the lines of a list of several lines', () => {
    expect(parseStepList('Hat, coat, gloves\nBus')).toEqual([
      'Hat, coat, gloves',
      'Bus',
    ]);
  });

  test('keeps a time that follows a number label', () => {
    expect(parseStepList('1. 7:30 Eat\n2. 8:00 Bus')).toEqual([
      '7:30 Eat',
      '8:00 Bus',
    ]);
  });

  test('splits on Chinese commas', () => {
    expect(parseStepList('起床，刷牙、吃饭。')).toEqual([
      '起床',
      '刷牙',
      '吃饭',
    ]);
  });

  test('keeps repeated steps', () => {
    expect(parseStepList('Work, Break, Work')).toHaveLength(3);
  });

  test.each(['', ' \n\t', '- \n1. \n,,,'])('finds no step in %j', text => {
    expect(parseStepList(text)).toEqual([]);
  });
});
