import { Directory, File } from 'expo-file-system';
import { sharedCache } from '../environment/shared-cache';

/** Empties the one folder that Android's file provider exposes. The iOS app can reach it too. */
export function discardOutgoing(): Directory {
  const folder = new Directory(sharedCache(), 'outgoing');
  if (folder.exists) folder.delete();
  return folder;
}

/** Keeps only the newest picture. */
export async function downloadOutgoing(imageUrl: string): Promise<string> {
  const folder = discardOutgoing();
  folder.create({ intermediates: true });
  return (await File.downloadFileAsync(imageUrl, folder)).uri;
}
