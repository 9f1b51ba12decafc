export { appOpener as opener } from './app';
