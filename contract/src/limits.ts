/** Lengths count Unicode code points, as PostgreSQL's char_length does. */
export const LIMITS = {
  handleMin: 3,
  handle: 20,
  displayName: 50,
  bio: 300,
  favouriteGenresMin: 3,
  postBody: 5000,
  comment: 1000,
  listTitle: 80,
  listCriterion: 500,
  listNote: 300,
  listItems: 500,
  workTitle: 300,
  creatorName: 200,
  reportReason: 500,
  searchQuery: 200,
  /** The lengths above are for typing. Imported text is kept whole up to this one. */
  storedText: 100_000,
  jsonBytes: 2 ** 20,
  avatarBytes: 10 * 2 ** 20,
  avatarPixels: 50_000_000,
  importBytes: 50 * 2 ** 20,
  importUnpackedBytes: 100 * 2 ** 20,
  importRows: 250_000,
  importLists: 10_000,
  /** A title or a creator's name in an imported file. */
  importedName: 1000,
} as const;

export const PAGE_SIZE = 20;
export const SIGN_IN_CODE_DIGITS = 8;
export const RATINGS_FOR_AVERAGE = 3;
export const ERASURE_DELAY_DAYS = 30;
