/** What a phone's libraries keep between launches, and what they were asked to do. */
export interface LibraryState {
  /** By access group and service. */
  keychain: Map<string, string>;
  downloads: string[];
}

interface KeychainItem {
  service: string;
  accessGroup: string;
}

function keychainOver(items: LibraryState['keychain']): object {
  const nameOf = (item: KeychainItem): string => `${item.accessGroup}/${item.service}`;
  return {
    ACCESSIBLE: {},
    getGenericPassword: async (item: KeychainItem) =>
      items.has(nameOf(item)) && { password: items.get(nameOf(item)) },
    setGenericPassword: async (_user: string, password: string, item: KeychainItem) =>
      items.set(nameOf(item), password),
    resetGenericPassword: async (item: KeychainItem) => items.delete(nameOf(item)),
  };
}

function fileSystemOver(downloads: string[]): object {
  const deletedFolders: (string | undefined)[] = [];
  class File {
    exists = true;
    constructor(readonly uri: string) {}
    async move(): Promise<void> {}

    /** Really fetches it, so that an address that the server does not serve fails. */
    static async downloadFileAsync(url: string): Promise<File> {
      const response = await fetch(url);
      await response.arrayBuffer();
      if (!response.ok) throw new Error(`The download failed with ${response.status}.`);
      return new File(`file:///outgoing/${downloads.push(url)}.jpg`);
    }
  }
  class Directory {
    exists = true;
    readonly name: string | undefined;
    constructor(...path: string[]) {
      this.name = path.at(-1);
    }
    create(): void {}
    delete(): void {
      deletedFolders.push(this.name);
    }
  }
  return { File, Directory, Paths: {}, deletedFolders };
}

/** Stands in for the libraries whose work is native, with their makers' own mocks where they have one. */
export function mockLibraries({ keychain, downloads }: LibraryState): void {
  const makersMock = (path: string) => () => jest.requireActual(path);
  const factories: Record<string, () => unknown> = {
    '@bugsnag/react-native': () => ({ isStarted: () => false }),
    '@react-native-async-storage/async-storage': makersMock(
      '@react-native-async-storage/async-storage/jest/async-storage-mock'
    ),
    '@react-native-clipboard/clipboard': makersMock(
      '@react-native-clipboard/clipboard/jest/clipboard-mock'
    ),
    '@react-native-community/netinfo': makersMock(
      '@react-native-community/netinfo/jest/netinfo-mock'
    ),
    'expo-file-system': () => fileSystemOver(downloads),
    'expo-image': () => ({ Image: 'ExpoImage' }),
    'react-native-geolocation-service': () => ({ requestAuthorization: async () => 'denied' }),
    'react-native-image-resizer': () => ({
      createResizedImage: async (uri: string) => ({ uri, width: 4, height: 3, size: 1 }),
    }),
    'react-native-keychain': () => keychainOver(keychain),
    'react-native-safe-area-context': () =>
      jest.requireActual('react-native-safe-area-context/jest/mock').default,
    'react-native-view-shot': () => ({}),
  };
  for (const [name, factory] of Object.entries(factories)) jest.doMock(name, factory);
}
