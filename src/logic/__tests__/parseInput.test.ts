import { emailSchema } from '../api/signIn';
import { parseDecimal, parseDurationSec, parseInteger, parseLocalTime } from '../parseInput';
import { getInitials, matchesSearchText } from '../text';

test('case 5: decimal commas and an email with capitals and spaces are normalized', () => {
  expect(['7,5', '7.5', ' ,5 ', '12'].map(parseDecimal)).toEqual([7.5, 7.5, 0.5, 12]);
  expect(emailSchema.parse(' Coach@Example.com ')).toBe('coach@example.com');
});

test.each(['', '-1', '1e3', '1,2,3', 'seven'])('parseDecimal rejects "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test('parseInteger reads grouped thousands and rejects fractions', () => {
  expect(['1.200', '1,200', '1 200', '12.0', '7,5'].map(parseInteger)).toEqual([1200, 1200, 1200, 12, null]);
});

test.each([
  ['1:30', 'sec', 90],
  ['1:02:30', 'min', 3750],
  ['45', 'sec', 45],
  ['45', 'min', 2700],
  ['1,5 MIN', 'sec', 90],
  ['1:75', 'sec', null],
  ['soon', 'sec', null],
])('parseDurationSec("%s", "%s") is %s', (text, defaultUnit, expectedSec) => {
  expect(parseDurationSec(text, defaultUnit)).toBe(expectedSec);
});

test.each([
  ['18:30', '18:30'],
  ['18.30', '18:30'],
  ['730', '07:30'],
  ['18 Uhr', '18:00'],
  ['6:30 PM', '18:30'],
  ['12am', '00:00'],
  ['24:00', null],
  ['18:60', null],
])('parseLocalTime("%s") is %s', (text, expectedTime) => {
  expect(parseLocalTime(text)).toBe(expectedTime);
});

test('search ignores case, accents, spacing and word order', () => {
  expect(matchesSearchText('Zoë Müller', ' muller ZOE ')).toBe(true);
  expect(matchesSearchText('4 × 400 m', '4x400')).toBe(true);
  expect(matchesSearchText('Zoë Müller', 'mia')).toBe(false);
});

test('initials come from the first and last word', () => {
  expect(['Mia van der Kern', 'U17', 'Lionesses', '🦁 Pride'].map(getInitials)).toEqual([
    'MK',
    'U17',
    'L',
    'P',
  ]);
});
