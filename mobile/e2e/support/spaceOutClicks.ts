/**
 * Runs in the page. Playwright can click one position twice within the press throttle's
 * timeout, so its clicks are timestamped a second apart. `dblclick` stays a double tap.
 */
export function spaceOutClicks(): void {
  let timeMs = 0;
  window.addEventListener(
    'click',
    (event) => {
      if (!event.isTrusted) return;
      timeMs += event.detail > 1 ? 150 : 1000;
      Object.defineProperty(event, 'timeStamp', { value: timeMs });
    },
    { capture: true },
  );
}
