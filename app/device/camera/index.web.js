export { default as camera } from "./browserCamera";
