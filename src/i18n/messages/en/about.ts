export const about = {
  title: 'About',
  subtitle: 'Version and privacy',
  tagline: 'Know what the road really pays.',
  version: (version: string): string => `Version ${version}`,
  privacy: 'Your privacy',
  localData: {
    title: 'Your records stay on this phone',
    subtitle:
      'There is no account and no server. Netlane works without internet and sends nothing.',
  },
  noTracking: {
    title: 'Nobody is watching',
    subtitle: 'No ads, analytics or crash reports. Community links open outside the app.',
  },
  iphoneBackup: {
    title: 'Your iPhone backup',
    subtitle:
      'If you back up this iPhone to iCloud or a computer, that backup includes your Netlane records.',
  },
  androidBackup: {
    title: 'No automatic backup',
    subtitle:
      "Google's backup leaves Netlane out. If you lose this phone, an exported file is the only way back.",
  },
  exportedFiles: {
    title: 'Exports go where you send them',
    subtitle: 'Anyone who has an exported file can read it, so keep it somewhere private.',
  },
};
