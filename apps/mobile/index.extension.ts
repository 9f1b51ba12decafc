// First, because uuid needs it and Hermes has none.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { ExtensionRoot } from './src/ExtensionRoot';

AppRegistry.registerComponent('Extension', () => ExtensionRoot);
