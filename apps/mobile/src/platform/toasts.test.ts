import { toast } from 'burnt';
import ReactNative, { Platform } from 'react-native';
import { toasts } from './toasts';

jest.mock('burnt', () => ({ toast: jest.fn() }));

const REJECTION = { kind: 'error', title: 'A change was undone', message: 'Your account is full' };

afterEach(() => {
  jest.restoreAllMocks();
  toast.mockClear();
});

it('shows the title and message as one long toast on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const show = jest.fn();
  jest.spyOn(ReactNative, 'ToastAndroid', 'get').mockReturnValue({ show, LONG: 'long' });

  toasts.showToast(REJECTION);

  expect(show).toHaveBeenCalledWith('A change was undone. Your account is full.', 'long');
});

it('shows the title and message separately on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  toasts.showToast(REJECTION);

  expect(toast).toHaveBeenCalledWith({
    preset: 'error',
    title: 'A change was undone',
    message: 'Your account is full',
  });
});

it('shows a title without a message as it is on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  toasts.showToast({ kind: 'done', title: 'Up to date' });

  expect(toast).toHaveBeenCalledWith({ preset: 'done', title: 'Up to date' });
});
