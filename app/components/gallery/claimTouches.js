// Only a browser needs this.
export const claimTouches = undefined;
