const fs = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

// Notifee looks the icon up by name, so the resource shrinker would otherwise remove it.
const KEEP_RULE =
  '<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/notification_icon" />\n';

/** Adds `icon`, a white 96 × 96 PNG, to the Android project as the drawable `notification_icon`. */
module.exports = function withNotificationIcon(config, { icon }) {
  return withDangerousMod(config, [
    'android',
    async (androidConfig) => {
      const { projectRoot } = androidConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      await fs.cp(
        path.resolve(projectRoot, icon),
        path.join(resourceDirectory, 'drawable-xxxhdpi/notification_icon.png'),
      );
      await fs.mkdir(path.join(resourceDirectory, 'raw'), { recursive: true });
      await fs.writeFile(path.join(resourceDirectory, 'raw/notification_keep.xml'), KEEP_RULE);
      return androidConfig;
    },
  ]);
};
