import { emailSchema } from '../api/signIn';
import {
  parseDecimal,
  parseDistanceM,
  parseDurationSec,
  parseExactDurationSec,
  parseInteger,
  parseLength,
  parseLocalTime,
  parseRunTimeSec,
  parseWeightKg,
  stripCountLabel,
} from '../parseInput';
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
  ['90 s', 'min', 90],
  ['1 h 30', 'min', 5400],
  ['1h30min', 'sec', 5400],
  ['1 Std. 5 Min.', 'min', 3900],
  ['2 min 30', 'sec', 150],
  ['1:30 h', 'min', 5400],
  ['1 : 30 min', 'min', 90],
  ['30 s 1 min', 'sec', null],
  ['30 s 5', 'sec', null],
  ['1:30 km', 'sec', null],
  ['min', 'min', null],
  ['', 'min', null],
  ['1:75', 'sec', null],
  ['soon', 'sec', null],
])('parseDurationSec("%s", "%s") is %s', (text, defaultUnit, expectedSec) => {
  expect(parseDurationSec(text, defaultUnit)).toBe(expectedSec);
});

test('parseExactDurationSec keeps fractions of a second', () => {
  expect(['10,35 s', '4.52', '1:05,3'].map((text) => parseExactDurationSec(text))).toEqual([
    10.35, 4.52, 65.3,
  ]);
});

test('parseRunTimeSec reads two digits after a separator as seconds, except in hours', () => {
  expect(['45.30', '45,30 min', '1,05,30', '37,5', '1,25 h'].map(parseRunTimeSec)).toEqual([
    2730, 2730, 3930, 2250, 4500,
  ]);
});

test.each([
  ['7,5', 'km', 7500],
  ['5k', 'km', 5000],
  ['800 m', 'km', 800],
  ['1.200 m', 'km', 1200],
  ['1,2 km', 'm', 1200],
  ['1 200', 'm', 1200],
  ['2 km 400', 'm', 2400],
  ['1,2', 'm', null],
  ['5 kg', 'km', null],
] as const)('parseDistanceM("%s", "%s") is %s', (text, defaultUnit, expectedMeters) => {
  expect(parseDistanceM(text, defaultUnit)).toBe(expectedMeters);
});

test.each([
  ['185 cm', 'cm', 185],
  ['1,15 m', 'cm', 115],
  ['1m85', 'cm', 185],
  ['745 cm', 'm', 7.45],
  ['2,8 km', 'm', 2800],
  ['-3 cm', 'cm', null],
] as const)('parseLength("%s", "%s") is %s', (text, fieldUnit, expectedLength) => {
  expect(parseLength(text, fieldUnit)).toBe(expectedLength);
});

test('parseWeightKg converts grams and rejects a length', () => {
  expect(['42,5', '42.5KG', '500 g', '5 m'].map(parseWeightKg)).toEqual([42.5, 42.5, 0.5, null]);
});

test('a count may be typed with its label, but not as sets times reps', () => {
  const texts = ['12 reps', '12 Wdh.', '12x', 'Level 8,5', '3x12'];
  expect(texts.map((text) => parseDecimal(stripCountLabel(text)))).toEqual([12, 12, 12, 8.5, null]);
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
