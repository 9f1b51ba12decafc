import type { Links } from './types';

/** The preview hands its link to `AppRoot` instead: the frame's own address is not one. */
export const links: Links = { subscribe: () => () => {} };
