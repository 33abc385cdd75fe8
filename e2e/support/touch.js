const FRAME_MS = 16;

const between = ([x1, y1], [x2, y2], share) => [x1 + (x2 - x1) * share, y1 + (y2 - y1) * share];

/** Real touches, sent through Chromium's input pipeline. Points are `[x, y]`, one for each finger. */
async function touchscreen(page) {
  const session = await page.context().newCDPSession(page);
  let fingers = [];

  function send(type, points, ms = Date.now()) {
    fingers = points;
    const touchPoints = points.map(([x, y], id) => ({ x, y, id }));
    return session.send("Input.dispatchTouchEvent", { type, touchPoints, timestamp: ms / 1000 });
  }

  const down = (...points) => send("touchStart", [...fingers, ...points]);
  const up = () => send("touchEnd", []);

  // Moves are stamped a frame apart, so that a busy machine doesn't slow the finger.
  async function move(targets, steps = 10) {
    const starts = fingers;
    const began = Date.now();
    for (let step = 1; step <= steps; step += 1) {
      const points = starts.map((start, finger) => between(start, targets[finger], step / steps));
      await Promise.all([
        send("touchMove", points, began + (step - 1) * FRAME_MS),
        page.waitForTimeout(FRAME_MS),
      ]);
    }
  }

  /** Comes to rest before lifting, so that the gesture carries no speed. */
  async function rest() {
    await page.waitForTimeout(150);
    const nudged = fingers.map(([x, y]) => [x + 0.5, y + 0.5]);
    await move(nudged, 2);
  }

  async function swipe(from, to, steps) {
    await down(from);
    await move([to], steps);
    await up();
  }

  async function drag(from, to) {
    await down(from);
    await move([to]);
    await rest();
    await up();
  }

  /** Two fingers side by side, going from one distance apart to another. */
  async function pinch([x, y], fromSpan, toSpan) {
    const pair = (span) => [
      [x - span / 2, y],
      [x + span / 2, y],
    ];
    await down(...pair(fromSpan));
    await move(pair(toSpan), 20);
    await up();
  }

  // Sent together, since waiting for each event would make a tap a long press on a busy machine.
  const tap = (point) => Promise.all([down(point), up()]);
  const doubleTap = (point) => Promise.all([tap(point), tap(point)]);

  return { down, move, rest, up, swipe, drag, pinch, tap, doubleTap };
}

module.exports = { touchscreen };
