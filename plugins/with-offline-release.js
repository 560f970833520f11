const { withDangerousMod } = require('expo/config-plugins');
const fs = require('node:fs/promises');
const path = require('node:path');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/**
 * Removes the INTERNET permission from Android release builds. Debug builds need it for Metro.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withOfflineRelease(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const releaseDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/release',
      );
      await fs.mkdir(releaseDirectory, { recursive: true });
      await fs.writeFile(path.join(releaseDirectory, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return modConfig;
    },
  ]);
}

module.exports = withOfflineRelease;
