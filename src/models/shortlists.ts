/** The lists by which she decides whom to keep. */
export const DECIDING_LISTS = ['bestSires', 'youngStock', 'damsToReview'] as const;

/** A filter that takes more than one field. The last two find what keeps the count from being right. */
export type Shortlist = (typeof DECIDING_LISTS)[number] | 'noCria' | 'leftUndated' | 'noDam';

export const OLD_DAM_YEARS = 11;

export type ReviewReason = 'noCria' | 'old' | 'coarse';
