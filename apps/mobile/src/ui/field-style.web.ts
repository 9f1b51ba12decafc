/** A textarea grows only when told to. The field's own border shows the focus. */
export const FIELD_STYLE = { fieldSizing: 'content', outlineStyle: 'none' };
