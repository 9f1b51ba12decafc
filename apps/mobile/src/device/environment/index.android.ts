export { appEnvironment as environment } from './app';
