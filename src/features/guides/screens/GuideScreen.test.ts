import { screen } from '@testing-library/react-native';

import { COLORS } from '@/theme/colors';
import { openTab, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

it.each([
  ['Getting started', 'Your first week'],
  ['Routes and navigation', 'Download the map'],
  ['Safety and service', 'After a crash'],
  ['Maximizing earnings', 'Work the peaks'],
  ['Daily savings', 'Burn less fuel'],
  ['Digital banks', 'Keep the buckets apart'],
])('opens the bundled guide %s', async (title, expectedHeading) => {
  await renderApp();
  await openTab('More');
  await pressButton('Guides');

  await pressButton(title);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
});

it('renders guide text in the dark theme', async () => {
  await renderApp({ settings: { theme: 'dark' } });

  await pressButton('Read the getting started guide');

  expect(screen.getByText('A bank account in your own name')).toHaveStyle({
    color: COLORS.dark.text,
  });
});

it('links to the screen that puts the guide to use', async () => {
  await renderApp();
  await pressButton('Read the getting started guide');

  await pressButton('Add an earning');

  expect(screen.getByRole('heading', { name: 'New earning' })).toBeVisible();
});
