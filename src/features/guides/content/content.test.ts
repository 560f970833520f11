import { GUIDE_IDS } from '@/config/guide-ids';
import { LANGUAGES } from '@/i18n/catalogs';

import { getGuides } from './guide-catalogs';

describe.each(LANGUAGES)('in the language %s', (language) => {
  it.each(GUIDE_IDS)('%s has 400 to 700 words', (guideId) => {
    const { body } = getGuides(language)[guideId];
    const words = body.split(/\s+/).filter((token) => /[\p{L}\d]/u.test(token));

    expect(words.length).toBeGreaterThanOrEqual(400);
    expect(words.length).toBeLessThanOrEqual(700);
  });

  it.each(GUIDE_IDS)('%s uses no Markdown element that lacks a theme', (guideId) => {
    expect(getGuides(language)[guideId].body).not.toMatch(/\]\(|`|\||^---|^# /m);
  });
});
