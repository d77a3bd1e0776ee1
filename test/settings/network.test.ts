import { configure } from '@react-native-community/netinfo';
import { createIphoneDevice } from '@/services/device/iphone-adapter';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));

test("NetInfo's polling of an outside address is turned off", () => {
  createIphoneDevice({ excludeData: async () => {} });

  const [{ reachabilityShouldRun }] = jest.mocked(configure).mock.calls[0];
  expect(reachabilityShouldRun!()).toBe(false);
});
