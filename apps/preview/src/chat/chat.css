.conversation {
  /* A compact extension takes the keyboard's place. */
  --compact: min(310px, 55%);

  position: absolute;
  inset: 0;
  background: light-dark(var(--surface), #0b0b17);
}

.chat {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  padding-block: var(--safe);
  transition:
    bottom var(--ease),
    opacity var(--ease);
}

.chat:has(+ .drawer) {
  bottom: calc(var(--compact) - var(--safe));
}

.chat:has(+ .expanded) {
  opacity: 0;
}

.peer {
  display: flex;
  flex: none;
  align-items: center;
  gap: 12px;
  height: 56px;
  padding-left: 16px;
  border-bottom: 1px solid var(--border);
}

.avatar {
  display: grid;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: var(--fill);
  color: var(--muted);
}

.peer h2 {
  flex: 1;
  font-size: 1.0625rem;
  font-weight: 600;
}

.peer button {
  padding: 0 16px;
  color: var(--accent);
  font-size: 0.9375rem;
  font-weight: 600;
}

.round {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  color: var(--muted);
}

.round img {
  width: 36px;
  border-radius: 50%;
}

.composer {
  display: flex;
  align-items: end;
  gap: 4px;
  padding: 8px 12px;
}

.field {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: end;
  border-radius: 22px;
  outline: 1px solid var(--border);
}

.field:has(textarea:focus) {
  outline-color: var(--accent);
}

.field textarea {
  max-height: calc(4lh + 20px);
  padding: 10px 0 10px 16px;
  outline: 0;
  resize: none;
  field-sizing: content;
}

.field textarea::placeholder {
  color: var(--muted);
}

.send {
  padding: 6px;
  outline-offset: -4px;
  background: var(--accent) content-box;
  color: var(--onAccent);
}

.send:disabled {
  background-color: var(--fill);
  color: var(--muted);
  cursor: default;
}

.drawer {
  position: absolute;
  inset: auto 0 0;
  display: flex;
  flex-direction: column;
  height: var(--compact);
  padding-bottom: var(--safe);
  border-radius: 20px 20px 0 0;
  box-shadow: 0 -1px var(--border);
  background: var(--background);
  animation: slide-up var(--ease);
  transition: height var(--ease);
}

.drawer iframe {
  border-radius: inherit;
}

.drawer.expanded {
  height: calc(100% - 8px - var(--safe));
  box-shadow:
    0 -1px var(--border),
    0 0 0 40px var(--scrim);
}

/* Its buttons keep their 44 px by reaching up past the drawer's edge. */
.handle {
  position: absolute;
  inset: -6px 8px auto;
  display: grid;
  grid-template-columns: 44px 1fr 44px;
}

.handle button {
  padding-top: 6px;
}

.grabber {
  touch-action: none;
  display: grid;
  grid-column: 2;
  place-items: center;
}

.grabber::before {
  content: '';
  width: 36px;
  height: 5px;
  border-radius: 3px;
  background: var(--muted);
  opacity: 0.5;
}
