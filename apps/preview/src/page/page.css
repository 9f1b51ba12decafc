.page {
  display: flex;
  height: 100dvh;
}

.views label {
  position: relative;
  cursor: pointer;
}

.views strong {
  font-weight: 600;
}

.restart {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 44px;
  color: var(--muted);
  font-size: 0.875rem;
}

@media (width >= 800px) {
  .page {
    align-items: safe center;
    justify-content: center;
    gap: clamp(32px, 8vw, 112px);
    min-height: 600px;
    padding: 24px;
  }

  .guide {
    /* A short laptop screen gets a tighter column. */
    --breath: clamp(4px, 7.5vh - 44px, 16px);

    display: grid;
    flex: 0 1 400px;
    justify-items: start;
    gap: var(--breath);
  }

  .brand {
    display: flex;
    align-items: center;
    gap: 12px;
    font-size: 1.25rem;
    font-weight: 600;
  }

  .brand img {
    width: 36px;
  }

  h1 {
    margin: calc(8px + var(--breath)) 0 12px;
    font-size: clamp(2rem, 5.25vh, 2.625rem);
    line-height: 1.1;
    letter-spacing: -0.025em;
    text-wrap: balance;
  }

  h1 + p {
    color: var(--muted);
  }

  .views {
    width: 100%;
    margin-top: 16px;
  }

  .views legend {
    padding: 0 0 8px;
    color: var(--muted);
    font-size: 0.8125rem;
  }

  .views label {
    display: grid;
    grid-template-columns: auto 1fr;
    align-items: center;
    column-gap: 12px;
    padding: 10px 16px;
    border: 1px solid transparent;
    border-radius: 16px;
  }

  .views label:is(:hover, :has(:checked)) {
    border-color: var(--border);
  }

  .views label:has(:checked) {
    background: var(--surface);
  }

  .views input {
    grid-row: span 2;
    width: 18px;
    height: 18px;
    border: 1.5px solid var(--muted);
    border-radius: 50%;
    outline-offset: 2px;
    appearance: none;
  }

  .views input:checked {
    border: 5px solid var(--accent);
  }

  .views small {
    color: var(--muted);
    font-size: 0.875rem;
  }

  .restart {
    padding: 0 16px;
  }

  .demo {
    padding-top: calc(4px + var(--breath));
    border-top: 1px solid var(--border);
    color: var(--muted);
    font-size: 0.8125rem;
  }

  .demo code {
    font-size: inherit;
  }
}

/* In a phone's browser the conversation is the page, under one strip of views. */
@media (width < 800px) {
  .page {
    flex-direction: column;
  }

  .guide {
    display: flex;
    padding-left: 8px;
    border-bottom: 1px solid var(--border);
  }

  .intro,
  .demo,
  .views :is(legend, small),
  .restart span {
    position: absolute;
    clip-path: inset(50%);
  }

  .views {
    display: flex;
    flex: 1;
    min-width: 0;
  }

  .views label {
    display: grid;
    flex: auto;
    place-items: center;
    padding: 0 8px;
    color: var(--muted);
    font-size: 0.8125rem;
  }

  .views input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    appearance: none;
  }

  .views label:has(:checked) {
    box-shadow: 0 -2px var(--accent) inset;
    color: var(--accent);
  }
}
