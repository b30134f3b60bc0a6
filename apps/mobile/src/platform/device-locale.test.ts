import { getCalendars, getLocales } from 'expo-localization';
import { createStore } from 'zustand/vanilla';
import { createDeviceLocaleStore } from './device-locale';

jest.mock('expo-localization', () => ({
  Weekday: { MONDAY: 2 },
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

let isForeground;

beforeEach(() => {
  isForeground = createStore(() => false);
  getLocales.mockReturnValue([{ languageTag: 'en', currencyCode: null }]);
  getCalendars.mockReturnValue([{ firstWeekday: null, uses24hourClock: null }]);
});

it('defaults to USD, Monday and the 12-hour clock', () => {
  expect(createDeviceLocaleStore(isForeground).getState()).toEqual({
    languageTag: 'en',
    currency: 'USD',
    weekStart: 1,
    uses24HourClock: false,
  });
});

it.each([
  { firstWeekday: 1, expected: 0 },
  { firstWeekday: 7, expected: 6 },
])('converts firstWeekday $firstWeekday to weekStart $expected', ({ firstWeekday, expected }) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);

  expect(createDeviceLocaleStore(isForeground).getState().weekStart).toBe(expected);
});

it('reads changed settings on foreground', () => {
  const deviceLocale = createDeviceLocaleStore(isForeground);
  getLocales.mockReturnValue([{ languageTag: 'en-IN', currencyCode: 'INR' }]);

  isForeground.setState(true);

  expect(deviceLocale.getState()).toMatchObject({ languageTag: 'en-IN', currency: 'INR' });
});

it('does not notify subscribers when the settings are unchanged', () => {
  const listener = jest.fn();
  createDeviceLocaleStore(isForeground).subscribe(listener);

  isForeground.setState(true);

  expect(listener).not.toHaveBeenCalled();
});
