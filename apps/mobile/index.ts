// First, because uuid needs it and Hermes has none.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { AppRoot } from './src/AppRoot';
import { ExtensionRoot } from './src/ExtensionRoot';

AppRegistry.registerComponent('App', () => AppRoot);
// Android's Compose activity runs in the app's own process, from this bundle.
AppRegistry.registerComponent('Extension', () => ExtensionRoot);
