import { Paths, type Directory } from 'expo-file-system';

export function sharedCache(): Directory {
  return Paths.cache;
}
