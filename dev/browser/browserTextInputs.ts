const COMPOSER_SELECTOR = '[data-testid="chat-composer"]';

/**
 * As on a phone: an input has no focus outline and clips no Arabic letter, a multiline one grows with its text, and
 * Enter sends in the composer.
 */
export function adaptTextInputsToBrowser(): void {
  const style = document.createElement('style');
  style.textContent = `
    input, textarea { outline: none; }
    input { line-height: 1.9 !important; }
    input::placeholder { overflow: visible; }
    textarea { field-sizing: content; }`;
  document.head.append(style);

  document.addEventListener(
    'keydown',
    (event) => {
      const isInComposer = event.target instanceof Element && event.target.matches(COMPOSER_SELECTOR);
      if (!isInComposer || event.key !== 'Enter' || event.shiftKey || event.isComposing) return;
      event.preventDefault();
      document.querySelector<HTMLElement>('[data-testid="chat-send"]')?.click();
    },
    { capture: true }
  );
}
