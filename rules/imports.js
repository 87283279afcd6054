export const IMPORT_LIMITS = { rows: 10_000, unpackedMb: 50 };

/** What to do about a file that is past a limit. */
export const CUT_DOWN = {
  teachers: 'Split it into smaller files, and send each',
  schools: 'If it is the whole national list, cut it down to the schools that you supply',
};
