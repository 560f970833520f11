import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { fillField, getField, pressButton, runAndFlush } from '@test/interactions';
import { renderApp } from '@test/render-app';

function dragHeader({ translationY, velocityY = 0, state = State.END }) {
  return runAndFlush(() =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [{ state, translationY, velocityY }]),
  );
}

beforeEach(async () => {
  await renderApp();
  await pressButton('Set a goal');
});

it.each([
  ['a long drag', { translationY: 120 }],
  ['a short, fast drag', { translationY: 30, velocityY: 1_200 }],
])('closes after %s', async (_description, drag) => {
  await dragHeader(drag);

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

it.each([
  ['a short, slow drag', { translationY: 30 }],
  ['a drag that the system cancels', { translationY: 120, state: State.CANCELLED }],
])('stays open after %s', async (_description, drag) => {
  await dragHeader(drag);

  expect(screen.getByRole('button', { name: 'Close' })).toBeVisible();
});

it('keeps unsaved input after a long drag and Keep editing', async () => {
  await fillField('Amount', '220');

  await dragHeader({ translationY: 120 });
  await pressButton('Keep editing');

  expect(getField('Amount')).toHaveDisplayValue('220');
});
