/**
 * A ref for a view whose swipes are all its own. Chromium otherwise starts an unseen fling, and spends the next
 * tap on stopping it. React's own touch listeners are passive, so they can't do this.
 */
export function claimTouches(view) {
  view?.addEventListener("touchmove", (event) => event.cancelable && event.preventDefault());
}
