import { Directory, File, Paths } from 'expo-file-system';

/** Keeps only the newest picture, in the one folder that Android's file provider exposes. */
export async function downloadOutgoing(imageUrl: string): Promise<string> {
  const folder = new Directory(Paths.cache, 'outgoing');
  if (folder.exists) folder.delete();
  folder.create();
  return (await File.downloadFileAsync(imageUrl, folder)).uri;
}
