/** What axe doesn't look for. It runs in the page, so it uses nothing from outside itself. */
export function findFlaws(): string[] {
  const TARGET = 48;
  const ROLES = ['button', 'radio', 'checkbox', 'switch'];
  const flaws: string[] = [];
  const inView = (element: Element) =>
    element.checkVisibility() &&
    !element.closest('[aria-hidden=true], [aria-label=Map]');

  for (const control of document.querySelectorAll<HTMLElement>(
    'button, input, textarea, [tabindex]',
  )) {
    if (
      !inView(control) ||
      /auto|scroll/.test(
        control.matches('div') ? getComputedStyle(control).overflow : '',
      )
    ) {
      continue;
    }
    const name = control.ariaLabel ?? control.innerText;
    const {width, height} = control.getBoundingClientRect();
    // Seven days of 48 don't fit across the narrowest phone.
    const leastWidth = /^\w+day, \d/.test(name)
      ? Math.min(TARGET, Math.floor(innerWidth / 7))
      : TARGET;
    if (control.matches('div') && !ROLES.includes(control.role ?? '')) {
      flaws.push(`No role: ${name}`);
    }
    if (!/[\p{L}\p{N}]/u.test(name)) {
      flaws.push(`No label: ${control.outerHTML}`);
    }
    if (Math.round(width) < leastWidth || Math.round(height) < TARGET) {
      flaws.push(`Only ${width} by ${height}: ${name}`);
    }
  }

  for (const sheet of document.querySelectorAll('[role=dialog]')) {
    const {top, bottom} = sheet.getBoundingClientRect();
    if (inView(sheet) && top > 2 * TARGET && bottom > innerHeight + TARGET) {
      flaws.push(`Half open: ${sheet.ariaLabel}`);
    }
  }

  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const text = texts.currentNode;
    // A name of more than 12 letters may have to break.
    const words = text.textContent!.matchAll(/₹[\d,.]+|\b\w{2,12}\b/g);
    for (const {0: word, index} of inView(text.parentElement!) ? words : []) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      if (new Set([...range.getClientRects()].map(({top}) => top)).size > 1) {
        flaws.push(`Broken across lines: ${word}`);
      }
    }
  }
  return flaws;
}
