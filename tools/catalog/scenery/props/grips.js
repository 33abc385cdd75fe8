// A grip says where the right palm lies on a prop, and which way the palm and fingers point, in the prop's own
// coordinates: +y is its top, +z its front, and -x the holder's right. `top` and `front` are how it is held.

export const upright = (radius, height) => [
  {
    from: [0, Math.min(radius * 0.5, height / 2), 0],
    to: [0, Math.max(height - radius, height / 2), 0],
    radius,
  },
];

export const onPalm = {
  at: [0, -0.002, 0],
  palm: [0, 1, 0],
  fingers: [0.8, 0, 0.6],
  shape: "flat",
  top: "sky",
};

/** For cups, bottles and stems that stand on y = 0. `back` draws the hand back, so that the thumb clears a wide cup. */
export const aroundGrips = (radius, y, back = 0) => ({
  around: {
    at: [-radius - 0.002, y, -0.018 - back],
    palm: [1, 0, 0.2],
    fingers: [-0.2, 0.12, 1],
    shape: back ? "wideGrip" : "grip",
    top: "sky",
  },
  raised: {
    at: [-radius - 0.002, y - 0.022, -0.016 - back],
    palm: [1, 0, 0.2],
    fingers: [-0.2, 0.95, 1],
    shape: back ? "wideGrip" : "grip",
    top: "sky",
  },
  palm: onPalm,
});

/** The fingertips pinch the base from behind, over an upright forearm, and leave the label clear. */
export const displayGrip = (radius) => ({
  at: [-0.032, -0.028, -Math.min(0.034, radius + 0.002)],
  palm: [0.7, 0.1, 0.7],
  fingers: [-0.12, 1, 0],
  shape: "display",
  top: "sky",
});

/** For things held by the side, in one hand or both. */
export const sideGrip = (halfWidth, y, more) => ({
  at: [-halfWidth, y, -0.01],
  palm: [1, 0, 0],
  fingers: [0, 0.35, 1],
  shape: "rest",
  top: "sky",
  ...more,
});

/** For a handle that runs along z at a height, with the load hanging below. */
export const handleGrip = (y, radius) => ({
  at: [-radius - 0.002, y + 0.024, 0],
  palm: [1, 0, 0],
  fingers: [0, -1, 0],
  shape: "carry",
  top: "sky",
});
