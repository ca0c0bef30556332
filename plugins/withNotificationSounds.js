const fs = require('node:fs');
const path = require('node:path');

const { IOSConfig, withDangerousMod, withXcodeProject } = require('expo/config-plugins');

/** @typedef {import('expo/config-plugins').ConfigPlugin} ConfigPlugin */

const SOUND_DIRECTORY = path.join(__dirname, '../assets/sounds');

/**
 * Copies the sounds to `outputDirectory`.
 *
 * @param {string} outputDirectory
 * @returns {string[]} The file names.
 */
function copySounds(outputDirectory) {
  const fileNames = fs.readdirSync(SOUND_DIRECTORY).filter((name) => name.endsWith('.wav'));
  fs.mkdirSync(outputDirectory, { recursive: true });
  for (const fileName of fileNames) {
    fs.copyFileSync(path.join(SOUND_DIRECTORY, fileName), path.join(outputDirectory, fileName));
  }
  return fileNames;
}

/**
 * iOS looks up a notification sound by file name in the root of the app bundle.
 *
 * @type {ConfigPlugin}
 */
const withIosSounds = (config) =>
  withXcodeProject(config, (modConfig) => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const projectName = IOSConfig.XcodeUtils.getProjectName(projectRoot);
    for (const fileName of copySounds(path.join(platformProjectRoot, projectName))) {
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath: `${projectName}/${fileName}`,
        groupName: projectName,
        project: modConfig.modResults,
        isBuildFile: true,
      });
    }
    return modConfig;
  });

/**
 * Android looks up a sound by name at run time, so the resource shrinker sees no reference to it.
 * The keep file has a unique name, because React Native generates res/raw/keep.xml.
 *
 * @type {ConfigPlugin}
 */
const withAndroidSounds = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const rawDirectory = path.join(platformProjectRoot, 'app/src/main/res/raw');
      const resources = copySounds(rawDirectory).map((name) => `@raw/${path.parse(name).name}`);
      fs.writeFileSync(
        path.join(rawDirectory, 'notification_sounds_keep.xml'),
        '<?xml version="1.0" encoding="utf-8"?>\n' +
          `<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="${resources.join(',')}" />\n`,
      );
      return modConfig;
    },
  ]);

/**
 * Bundles assets/sounds/*.wav as native resources that notifications can play.
 *
 * @type {ConfigPlugin}
 */
const withNotificationSounds = (config) => withAndroidSounds(withIosSounds(config));

module.exports = withNotificationSounds;
