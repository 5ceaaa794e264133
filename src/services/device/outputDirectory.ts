import { Directory, File, Paths } from 'expo-file-system';

function getOutputDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export function deleteOutputDirectory(): void {
  const directory = getOutputDirectory();
  if (directory.exists) directory.delete();
}

/**
 * Empties the output directory and returns the path for `name` in it. A file cannot be deleted when
 * its share sheet closes, because on Android the receiving app reads it after that.
 */
export function prepareOutputFile(name: string): File {
  deleteOutputDirectory();
  getOutputDirectory().create({ intermediates: true });
  return new File(getOutputDirectory(), name);
}
