/** Device capabilities of the run recorder. */
export type RunServices = object;
