// Choices that look random, but are the same from one drawing to the next.

export function hash(text) {
  let value = 2166136261;
  for (const letter of text) value = Math.imul(value ^ letter.charCodeAt(0), 16777619);
  return Math.imul(value ^ (value >>> 15), 0x85ebca6b) >>> 12;
}

export const rotated = (list, start) => list.map((_, i) => list[(start + i) % list.length]);
