export const guides = {
  title: 'Guides',
  readingTime: (minutes: number): string => `${minutes} min read`,
  footnote:
    'Amounts in the examples are made up. Rules and prices change, so check the current ones where you work.',
};
