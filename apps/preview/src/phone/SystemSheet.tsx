import { useId, type ReactElement } from 'react';
import type { OpenSheet } from './sheets';

export function SystemSheet({ sheet, choose }: OpenSheet): ReactElement {
  const id = useId();
  function dismiss(): void {
    const last = sheet.choices.at(-1);
    if (last) choose(last[0]);
  }

  return (
    <div
      className="scrim"
      onClick={event => event.target === event.currentTarget && dismiss()}
      onKeyDown={event => event.key === 'Escape' && dismiss()}
    >
      <div className="sheet" role="dialog" aria-labelledby={id} tabIndex={-1} ref={takeFocus}>
        <h2 id={id}>{sheet.title}</h2>
        <p>{sheet.message}</p>
        {sheet.choices.map(([choice, label]) => (
          <button key={choice} onClick={() => choose(choice)}>
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}

function takeFocus(element: HTMLElement | null): void {
  element?.focus({ preventScroll: true });
}
