import { GUIDE_IDS } from '@/config/guide-ids';

import { GUIDES } from '../hooks/use-guides';

describe.each(Object.keys(GUIDES))('in the language %s', (language) => {
  it.each(GUIDE_IDS)('%s has 400 to 700 words', (guideId) => {
    const words = GUIDES[language][guideId].body
      .split(/\s+/)
      .filter((token) => /[\p{L}\d]/u.test(token));

    expect(words.length).toBeGreaterThanOrEqual(400);
    expect(words.length).toBeLessThanOrEqual(700);
  });

  it.each(GUIDE_IDS)('%s uses no Markdown element that lacks a theme', (guideId) => {
    expect(GUIDES[language][guideId].body).not.toMatch(/\]\(|`|\||^---|^# /m);
  });
});
