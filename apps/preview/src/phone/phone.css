.phone {
  --ease: 280ms cubic-bezier(0.32, 0.72, 0, 1);
  --scrim: rgb(0 0 0 / 0.35);
  /* Keeps content clear of the rounded corners. */
  --safe: 0px;

  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  overflow: clip;
  background: var(--background);
}

@media (width >= 800px) {
  .phone {
    --safe: 10px;

    flex: none;
    box-sizing: content-box;
    width: 390px;
    height: min(800px, 100% - 16px);
    border: 8px solid light-dark(#11181c, #2d3250);
    border-radius: 44px;
  }
}

.phone iframe {
  flex: 1;
  width: 100%;
  min-height: 0;
  border: 0;
}

.screen {
  position: relative;
  flex: 1;
  overflow: clip;
}

.app {
  position: absolute;
  inset: 0;
  z-index: 2;
  display: flex;
  flex-direction: column;
  padding-bottom: var(--safe);
  background: var(--background);
  animation: slide-in var(--ease);
}

.back {
  position: absolute;
  top: calc(var(--safe) / 2);
  display: flex;
  align-items: center;
  padding: 0 16px 0 10px;
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 600;
}

.pending {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: var(--safe) 0 0 16px;
  background: var(--warningFill);
  color: var(--warning);
  font-size: 0.875rem;
}

.pending button {
  padding: 0 16px;
  font-weight: 600;
}

.scrim {
  position: absolute;
  inset: 0;
  z-index: 3;
  display: grid;
  align-items: end;
  padding: 8px;
  background: var(--scrim);
}

.sheet {
  display: grid;
  gap: 8px;
  max-height: 100%;
  padding: 24px 16px 16px;
  overflow: auto;
  border: 1px solid var(--border);
  border-radius: 28px;
  outline: 0;
  background: var(--surface);
  text-align: center;
  animation: slide-up var(--ease);
}

.sheet h2 {
  font-size: 1.0625rem;
  font-weight: 600;
}

.sheet p {
  margin: 0 8px 12px;
  color: var(--muted);
  font-size: 0.875rem;
}

.sheet button {
  border-radius: 22px;
  background: var(--fill);
  font-weight: 600;
}

.sheet button:first-of-type {
  background: var(--accent);
  color: var(--onAccent);
}

@keyframes slide-in {
  from {
    translate: 100%;
  }
}

@keyframes slide-up {
  from {
    translate: 0 100%;
  }
}
