export const MONOSPACE = 'monospace';
