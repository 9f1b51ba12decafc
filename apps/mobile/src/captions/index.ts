export { CaptionEditor, type CaptionEditorHandle } from './CaptionEditor';
export { CaptionField } from './CaptionField';
