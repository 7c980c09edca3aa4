const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// services/photoFiles.js names the same directory.
const SWIFT_CODE = `    do {
      var photoDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("photos", isDirectory: true)
      try FileManager.default.createDirectory(at: photoDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try photoDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Could not exclude the photo directory from backup: %@", error.localizedDescription)
    }`;

/** Excludes the photo directory from iCloud backup at every launch. Expo has no API for this. */
module.exports = function withPhotoBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    // mergeContents throws if the anchor is missing, so a changed template fails the prebuild.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: SWIFT_CODE,
      tag: 'listalma-photo-backup-exclusion',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
