export const community = {
  title: 'Community',
  supportGroups: {
    title: 'Support groups',
    empty: {
      title: 'No groups listed yet',
      message: 'Ask drivers at your usual waiting spot which groups they use.',
    },
  },
  officialChannels: {
    title: 'Official channels',
    empty: {
      title: 'No official channels yet',
      message: "When Netlane has one, it will be listed here. Don't trust an account that isn't.",
    },
  },
  languages: { en: 'English', pt: 'Portuguese', es: 'Spanish' },
  independent: 'Independent',
  footnote:
    'Links open outside the app and need internet. Independent groups are not run by Netlane.',
};
