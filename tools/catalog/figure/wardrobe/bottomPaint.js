export const paintBottom = (size, choice) => choice.color;
