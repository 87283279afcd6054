/** The year groups of each stage, where 0 is Reception. */
export const KEY_STAGES = {
  'Reception and KS1': [0, 1, 2],
  KS2: [3, 4, 5, 6],
  KS3: [7, 8, 9],
  KS4: [10, 11],
  'Sixth form': [12, 13],
};
