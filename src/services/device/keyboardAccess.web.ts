const ARROW_STEPS: Record<string, number> = {
  ArrowRight: 1,
  ArrowDown: 1,
  ArrowLeft: -1,
  ArrowUp: -1,
};

function pressRoleKey(event: KeyboardEvent) {
  const control = event.target;
  if (
    !(control instanceof HTMLElement) ||
    !control.matches('[role=radio], [role=tab], [role=switch]')
  )
    return;

  const step = ARROW_STEPS[event.key];
  const group = control.closest('[role=radiogroup], [role=tablist]');
  if (event.key === ' ') {
    event.preventDefault();
    control.click();
  } else if (step && group) {
    event.preventDefault();
    const members = [
      ...group.querySelectorAll<HTMLElement>('[role=radio], [role=tab]'),
    ];
    const next = members.at((members.indexOf(control) + step) % members.length);
    next?.focus();
    next?.click();
  }
}

/** react-native-web gives radios, tabs and switches only Enter. This adds Space and the arrows. */
export function enableRoleKeys() {
  document.addEventListener('keydown', pressRoleKey, true);
  return () => document.removeEventListener('keydown', pressRoleKey, true);
}

let lastPageControl: HTMLElement | undefined;
// Read ahead of time: a control loses focus as soon as its page turns inert.
document.addEventListener('focusin', ({ target }) => {
  if (target instanceof HTMLElement && !target.closest('[role=dialog]'))
    lastPageControl = target;
});

/** Moves focus into a sheet, and back to the page when the returned function is called. */
export function holdFocus(container: HTMLElement) {
  const first =
    container.querySelector<HTMLElement>('[aria-checked=true]') ??
    container.querySelector<HTMLElement>('[tabindex="0"]');
  first?.focus({ preventScroll: true });
  return () => {
    requestAnimationFrame(() => {
      if (document.activeElement === document.body)
        lastPageControl?.focus({ preventScroll: true });
    });
  };
}

export const inertProps = (isInert: boolean) => ({ inert: isInert });
