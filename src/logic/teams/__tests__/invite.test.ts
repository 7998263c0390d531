import { formatInviteCode, INVITE_CODE_ALPHABET, inviteCodeSchema } from '../invite';

test.each([
  'ABCD2345',
  'abcd2345',
  ' abcd 2345\n',
  'ABCD-2345',
  'ABCD–2345',
  'https://homestretch.example/join/ABCD2345',
  'https://homestretch.example/join/abcd2345/?utm_source=chat',
  'homestretch://join/ABCD2345',
  'Join U17 on Homestretch: https://homestretch.example/join/ABCD2345\nTeam code: ABCD-2345',
])('%j is read as the code ABCD2345', (text) => {
  expect(inviteCodeSchema.parse(text)).toBe('ABCD2345');
});

test.each(['', 'ABCD234', 'ABCD23456', 'ABC/2345', 'https://homestretch.example/join/'])(
  '%j is not a code',
  (text) => {
    expect(inviteCodeSchema.safeParse(text).success).toBe(false);
  },
);

test('the alphabet has no look-alike characters', () => {
  expect(INVITE_CODE_ALPHABET).not.toMatch(/[01ILO]/);
});

test('a code is shown in two halves', () => {
  expect(formatInviteCode('ABCD2345')).toBe('ABCD-2345');
});
