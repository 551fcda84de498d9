import {EMAIL_PATTERN, normalizeCode} from '../../app/domain/signIn';

test.each([
  ' 012 345 ',
  '012-345',
  '012\u00a0345\n',
  '０１２３４５',
  'Your code is 012345. It works for 10 minutes.',
])('the code in %j is 012345', text => {
  expect(normalizeCode(text)).toBe('012345');
});

test.each(['a@example.com', "o'neil+school@mail.example.co.uk"])(
  '%s is accepted as an address',
  email => {
    expect(email).toMatch(EMAIL_PATTERN);
  },
);

test.each([
  '',
  'name',
  'name@example',
  'na me@example.com',
  'name@example..com',
])('%j is refused as an address', email => {
  expect(email).not.toMatch(EMAIL_PATTERN);
});
