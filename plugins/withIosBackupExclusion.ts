import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

// react-native-mmkv stores its files in Documents/mmkv. The attribute of a directory also applies
// to the files in it, and can only be set once the directory exists.
const SWIFT_STATEMENTS = `    do {
      var storeDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("mmkv", isDirectory: true)
      try FileManager.default.createDirectory(at: storeDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try storeDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup on Documents/mmkv: %@", error.localizedDescription)
    }`;

/** Excludes the records from backups on every launch, before React Native starts. */
const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: SWIFT_STATEMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'backup-exclusion',
      comment: '//',
    }).contents;

    return modConfig;
  });

export default withIosBackupExclusion;
