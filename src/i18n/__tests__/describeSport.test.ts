import { i18n } from '..';
import { describeSport } from '../describeSport';

jest.mock('expo-localization', () => ({}));

test.each([
  ['Football', 'de', 'Fußball'],
  ['Leichtathletik', 'en', 'Athletics'],
  ['Football', 'en', 'Football'],
  ['American Football', 'de', 'American Football'],
])('the sport "%s" in language %s is "%s"', (sport, language, expectedText) => {
  expect(describeSport(sport, i18n.getFixedT(language))).toBe(expectedText);
});
