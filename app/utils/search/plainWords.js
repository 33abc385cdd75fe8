import { list } from "./words";

/** Words that say nothing about which pose is wanted. */
export const FILLERS =
  list(`a, an, the, and, or, of, for, to, with, in, on, at, by, from, as, is, are, be, it,
  that, this, some, any, i, im, me, my, we, us, our, you, your, their, his, her, what, how, do, can, should, want,
  need, show, find, take, get, while, when, near, next, against, during, using, wearing, pose, posing, photo,
  photograph, photography, photoshoot, shoot, shot, pic, picture, image, idea, inspo, inspiration, reference, tip,
  style, good, best, nice, cute, cool, great, pretty, beautiful, aesthetic, instagram, insta, ig, app, please, people,
  person, ppl, am, was, were, have, has, will, would, could, but, so, if, about, because, they, them, he, she, him,
  who, where, which, there, just, really, very, too, also, more, both, something, anything, like, know, dont, help,
  make, look, hide, going, hey, thanks, today, tomorrow, week, month`);

/** A phrase is the same with or without these: "hide my face" is "hide face". */
export const DETERMINERS = list("a, an, the, my, your, our, his, her, their");

export const NEGATIONS = list("no, not, without, non, except, avoid, hate, dont want, dont like");

/** Real words that are a letter or two from one in the library, and must not be taken for its typo. */
export const NOT_TYPOS = list(`snow, ski, baby, pet, horse, card, bali, rome, wine, beer, golf, bump, moss,
  maternity, pregnant, wheelchair, halloween, church, school, soccer, football, gender, black, white`);
