import { isCurrencyCode } from '@all-one/domain/money';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { DeviceLocale } from '../services/device-services';

function readDeviceLocale(): DeviceLocale {
  const [{ languageTag, currencyCode }] = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageTag,
    currency: currencyCode && isCurrencyCode(currencyCode) ? currencyCode : 'USD',
    // expo-localization numbers the weekdays from 1 for Sunday.
    weekStart: (firstWeekday ?? Weekday.MONDAY) - 1,
    uses24HourClock: uses24hourClock ?? false,
  };
}

/** Android does not restart the app when its regional settings change, so they are read on each foreground. */
export function createDeviceLocaleStore(isForeground: StoreApi<boolean>): StoreApi<DeviceLocale> {
  const deviceLocale = createStore<DeviceLocale>(readDeviceLocale);
  isForeground.subscribe(() => {
    const currentLocale = readDeviceLocale();
    if (!shallow(currentLocale, deviceLocale.getState())) deviceLocale.setState(currentLocale);
  });
  return deviceLocale;
}
