/**
 * Makes `useWindowDimensions`, which reads `visualViewport`, return the size of the body. On a
 * desktop the body is the phone frame, and the browser window's size would select tablet layouts.
 */
function limitViewportToBody(): void {
  const viewport = window.visualViewport!;
  Object.defineProperties(viewport, {
    width: { get: () => document.body.clientWidth / viewport.scale },
    height: { get: () => document.body.clientHeight / viewport.scale },
  });
}

/** A browser ends a long press with a click on the sheet that has opened under the finger. */
function preventClickOnNewSheet(event: TouchEvent): void {
  const { clientX, clientY } = event.changedTouches[0];
  const sheet = document
    .elementFromPoint(clientX, clientY)
    ?.closest('[aria-modal]');
  if (event.cancelable && sheet && !event.composedPath().includes(sheet)) {
    event.preventDefault();
  }
}

limitViewportToBody();
document.addEventListener('touchend', preventClickOnNewSheet);
