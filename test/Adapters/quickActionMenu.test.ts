import { createQuickActionMenu } from '@Adapters/quickActionMenu';
import * as QuickActions from 'expo-quick-actions';

let mockInitialAction: { id: string } | undefined;

jest.mock('expo-quick-actions', () => ({
  __esModule: true,
  get initial() {
    return mockInitialAction;
  },
  addListener: jest.fn(),
  setItems: jest.fn(),
}));

function emitSelection(id: string) {
  jest.mocked(QuickActions.addListener).mock.lastCall![0]({ id, title: '' });
}

beforeEach(() => {
  mockInitialAction = undefined;
});

it('delivers the selection that launched the app once', () => {
  mockInitialAction = { id: 'add-city' };
  const menu = createQuickActionMenu();
  const listener = jest.fn();

  menu.onSelect(listener)();
  menu.onSelect(listener);

  expect(listener.mock.calls).toEqual([['add-city']]);
});

it('delivers each selection while the app runs', () => {
  const listener = jest.fn();
  createQuickActionMenu().onSelect(listener);

  emitSelection('add-city');
  emitSelection('add-city');

  expect(listener.mock.calls).toEqual([['add-city'], ['add-city']]);
});

it('keeps a selection that arrives before the first listener', () => {
  const menu = createQuickActionMenu();
  const listener = jest.fn();

  emitSelection('new-reminder');
  menu.onSelect(listener);

  expect(listener.mock.calls).toEqual([['new-reminder']]);
});

it('adds the icon of each action', async () => {
  await createQuickActionMenu().setActions([{ id: 'new-reminder', title: 'New reminder' }]);

  expect(QuickActions.setItems).toHaveBeenCalledWith([
    { id: 'new-reminder', title: 'New reminder', icon: 'symbol:bell' },
  ]);
});
