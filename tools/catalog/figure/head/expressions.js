// Sizes are in head space. A pair holds the figure's [left, right].
//   open    how far the lids part, from 0 (shut) to about 1.2
//   cheer   how far the cheeks push the lower lids up; shut eyes arch with it
//   brow    the brows' lift, and `slant` that of their inner ends alone
//   width   half the mouth's width; `curl` lifts its corners, and `skew` one more than the other
//   gap     the opening between the lips, of which `teeth` is white
//   purse   0 to 1: lips pushed into a kiss
const AT_EASE = {
  open: [1, 1],
  cheer: 0.2,
  brow: [0, 0],
  slant: 0.5,
  width: 23.5,
  curl: 3,
  skew: 0,
  gap: 0,
  teeth: 6.5,
  purse: 0,
};
const PURSED = { width: 13.5, curl: 0.4, purse: 1 };

const CHANGES = {
  soft: { cheer: 0.45, width: 25.5, curl: 6, brow: [0.5, 0.5] },
  smile: { cheer: 0.5, width: 26.5, curl: 5.2, gap: 9.5, teeth: 7.8, brow: [1, 1] },
  grin: { cheer: 0.8, width: 28.5, curl: 5.6, gap: 12.5, teeth: 9.4, brow: [1.8, 1.8] },
  laugh: { open: [0, 0], cheer: 1, width: 27.5, curl: 5, gap: 18, brow: [2.5, 2.5], slant: 1.8 },
  calm: { open: [0.9, 0.9], cheer: 0.3, curl: 3.8 },
  confident: {
    open: [0.92, 0.86],
    cheer: 0.4,
    width: 24.5,
    curl: 4.6,
    skew: 2.6,
    brow: [3.2, -0.3],
    slant: -0.3,
  },
  dreamy: { open: [0, 0], cheer: 0, width: 25, curl: 6, brow: [1.2, 1.2], slant: 1.5 },
  kiss: { ...PURSED, open: [0, 0], cheer: 0, brow: [1.5, 1.5], slant: 1.5 },
  pout: { ...PURSED, brow: [2, 2], slant: 1 },
  wink: { open: [1, 0], cheer: 0.65, width: 27, curl: 6, skew: -1.6, gap: 8, brow: [2.8, -1] },
  surprised: {
    open: [1.2, 1.2],
    cheer: 0.1,
    width: 19.5,
    curl: 2.5,
    gap: 16,
    teeth: 4.5,
    brow: [5, 5],
    slant: 1.5,
  },
  focused: { open: [0.88, 0.88], cheer: 0.35, width: 22.5, curl: 1.6, brow: [-0.8, -0.8], slant: -0.8 },
  talking: { cheer: 0.35, width: 23, curl: 3.8, skew: 0.6, gap: 9.5, teeth: 4.5, brow: [2.4, 1.4] },
};

export const EXPRESSIONS = Object.fromEntries(
  Object.entries(CHANGES).map(([name, change]) => [name, { ...AT_EASE, ...change }]),
);
