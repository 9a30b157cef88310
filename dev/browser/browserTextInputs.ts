const COMPOSER_SELECTOR = '[data-testid="chat-composer"]';

/** On a phone a multiline input grows with its text and the composer's return key sends. react-native-web does neither. */
export function adaptTextInputsToBrowser(): void {
  const style = document.createElement('style');
  style.textContent = 'textarea { field-sizing: content; }';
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
