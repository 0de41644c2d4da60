// A browser has a keyboard where a phone has Back: the top sheet takes focus, and Escape closes it.
const phone = document.getElementById('phone');
const topDialog = () => [...phone.querySelectorAll('[role=dialog]')].at(-1);
const openers = new WeakMap();
let shown;

function focusDialog() {
  if (!shown || shown.contains(document.activeElement)) return;
  shown.tabIndex = -1;
  shown.focus({ preventScroll: true });
}

new MutationObserver(() => {
  const before = shown;
  shown = topDialog();
  if (shown === before) return;
  if (shown && !openers.has(shown)) openers.set(shown, document.activeElement);
  if (document.activeElement === document.body) openers.get(before)?.focus({ preventScroll: true });
  focusDialog();
}).observe(phone, { childList: true, subtree: true });

function onKeyUp({ key, target }) {
  // The first child is the scrim. Beneath the lock it is hidden.
  const scrim = shown?.firstElementChild;
  if (!scrim?.checkVisibility({ visibilityProperty: true })) return;
  if (key === 'Escape') scrim.click();
  if (key === 'Tab' && phone.contains(target)) focusDialog();
}

document.addEventListener('keyup', onKeyUp, { capture: true });
