export function clamp(value, min, max) {
  "worklet";
  return Math.max(min, Math.min(max, value));
}
