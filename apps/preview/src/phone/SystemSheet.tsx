import { useEffect, useId, useRef, useState, type ReactElement } from 'react';
import type { OpenSheet } from './sheets';

export function SystemSheet({ sheet, choose }: OpenSheet): ReactElement {
  const id = useId();
  const dialog = useRef<HTMLDivElement>(null);
  const [opener] = useState(document.activeElement as HTMLElement | null);

  useEffect(() => {
    dialog.current?.focus({ preventScroll: true });
    return () => opener?.focus();
  }, [opener]);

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
      <div className="sheet" role="dialog" aria-labelledby={id} tabIndex={-1} ref={dialog}>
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
