export { CaptionEditor, type CaptionEditorHandle } from './CaptionEditor';
export { CaptionField } from './CaptionField';
export { isCaptionTooLong } from './lettering';
