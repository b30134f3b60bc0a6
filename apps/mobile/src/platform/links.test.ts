import { DeviceEventEmitter, Linking } from 'react-native';
import { links } from './links';

const LINK_URL = 'example://water';

beforeEach(() => {
  Linking.addEventListener.mockImplementation((eventName, listener) =>
    DeviceEventEmitter.addListener(eventName, listener),
  );
});

it('returns the URL that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValue(LINK_URL);

  expect(await links.getInitialUrl()).toBe(LINK_URL);
});

it('passes an opened URL to the listener', () => {
  const listener = jest.fn();
  links.subscribe(listener);

  DeviceEventEmitter.emit('url', { url: LINK_URL });

  expect(listener).toHaveBeenCalledWith(LINK_URL);
});

it('does not call a listener that has unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = links.subscribe(listener);
  unsubscribe();

  DeviceEventEmitter.emit('url', { url: LINK_URL });

  expect(listener).not.toHaveBeenCalled();
});
