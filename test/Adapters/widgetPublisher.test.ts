import { createWidgetPublisher } from '@Adapters/widgetPublisher';
import { ExtensionStorage } from '@bacons/apple-targets';
import { Platform } from 'react-native';

const mockStoredValues = new Map<string, string>();

jest.mock('@bacons/apple-targets', () => ({
  ExtensionStorage: Object.assign(
    jest.fn((appGroup) => ({
      get: (key: string) => mockStoredValues.get(`${appGroup}/${key}`) ?? null,
      set: (key: string, value: string) => mockStoredValues.set(`${appGroup}/${key}`, value),
    })),
    { reloadWidget: jest.fn() },
  ),
}));

beforeEach(() => {
  mockStoredValues.clear();
  jest.clearAllMocks();
});

it('stores the payload in the App Group and reloads the widgets', () => {
  createWidgetPublisher()!.publishPayload('{}');

  expect([...mockStoredValues]).toEqual([['group.app.noonward/widgetPayload', '{}']]);
  expect(ExtensionStorage.reloadWidget).toHaveBeenCalledTimes(1);
});

it('does not reload for the payload of an earlier launch', () => {
  createWidgetPublisher()!.publishPayload('{}');

  createWidgetPublisher()!.publishPayload('{}');

  expect(ExtensionStorage.reloadWidget).toHaveBeenCalledTimes(1);
});

it('is null on Android', () => {
  const replacedPlatform = jest.replaceProperty(Platform, 'OS', 'android');

  const publisher = createWidgetPublisher();
  replacedPlatform.restore();

  expect(publisher).toBeNull();
});
