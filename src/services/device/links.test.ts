import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import { createDeviceLinks } from './links';

jest.mock('expo-quick-actions', () => ({
  initial: { id: 'add-earning' },
  setItems: jest.fn(),
  addListener: jest.fn(),
}));

it('reports the launching quick action once, as a deep link', async () => {
  const links = createDeviceLinks();

  const urls = [await links.consumeInitialUrl(), await links.consumeInitialUrl()];

  expect(urls).toEqual(['netlane://add-earning', null]);
});

it('reports a later quick action as a deep link', () => {
  const listener = jest.fn();
  createDeviceLinks().subscribeToUrls(listener);

  QuickActions.addListener.mock.lastCall[0]({ id: 'add-expense' });

  expect(listener).toHaveBeenCalledWith('netlane://add-expense');
});

it('registers a quick action with the icon format of the platform', async () => {
  const expectedIcons = { ios: 'symbol:arrow.down.circle', android: 'shortcut_earning' };

  await createDeviceLinks().setQuickActions({
    'add-earning': 'Add earning',
    'add-expense': 'Add expense',
  });

  expect(QuickActions.setItems.mock.lastCall[0]).toContainEqual({
    id: 'add-earning',
    title: 'Add earning',
    icon: expectedIcons[Platform.OS],
  });
});
