/** On a phone, a list under another screen keeps its place by itself. */
export const KEEP_PLACE = {};
