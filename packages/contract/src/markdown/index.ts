export { markdown } from './dialect';
export { textDirection, type Direction } from './direction';
export { toPlainText } from './plain-text';
