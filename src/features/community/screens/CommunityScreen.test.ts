import { screen } from '@testing-library/react-native';

import { COMMUNITY_LINKS } from '@/config/community-links';
import { getButton, openTab, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

import { SAMPLE_COMMUNITY_LINKS } from '../../../../dev/sample-data/sample-community-links';

async function openCommunity(communityLinks = SAMPLE_COMMUNITY_LINKS) {
  const device = await renderApp({ communityLinks });
  await openTab('More');
  await pressButton('Community');
  return device;
}

it.each([
  [/WhatsApp/, 'https://example.com/whatsapp'],
  [/Telegram/, 'https://example.com/telegram'],
  [/Instagram/, 'https://example.com/instagram'],
  [/YouTube/, 'https://example.com/youtube'],
])('opens the link of %s', async (name, expectedUrl) => {
  const { links } = await openCommunity();

  await pressButton(name);

  expect(links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

it('shows an error when no app can open the link', async () => {
  const { links } = await openCommunity();
  links.canOpenUrl.mockResolvedValue(false);

  await pressButton(/WhatsApp/);

  expect(screen.getByRole('status')).toHaveTextContent("Couldn't open link.");
  expect(links.openUrl).not.toHaveBeenCalled();
});

it('shows an error when opening the link fails', async () => {
  const { links } = await openCommunity();
  links.openUrl.mockRejectedValue(new Error('Injected link failure'));

  await pressButton(/WhatsApp/);

  expect(screen.getByRole('status')).toHaveTextContent("Couldn't open link.");
});

it('marks a public community as independent', async () => {
  await openCommunity(COMMUNITY_LINKS);

  expect(getButton('r/uberdrivers')).toHaveTextContent(/Independent/);
});

it('shows an empty state in each section that has no links', async () => {
  await openCommunity([]);

  expect(screen.getByText('No groups listed yet')).toBeVisible();
  expect(screen.getByText('No official channels yet')).toBeVisible();
});
