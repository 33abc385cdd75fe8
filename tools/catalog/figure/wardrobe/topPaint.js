export const paintTop = (size, choice) => choice.color;
