export { captureThroughFile as capture } from './through-file';
