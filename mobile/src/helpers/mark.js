/** The app's mark on a 100 by 100 grid: a mortarboard whose cap is a tick. Filled first, then stroked. */
export const MARK = { board: 'M50 14 96 35 50 56 4 35Z', tick: 'M28 67 44 83 74 57', tassel: 'M88 38V58' };
