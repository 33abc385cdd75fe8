/** The gallery's first screens, in order: the best pictures, mixed by subject, place and position. */
export const FEATURED = ["Leaning wall portrait"];
