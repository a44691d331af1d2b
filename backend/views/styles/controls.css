:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
.stack {
  display: grid;
  gap: 8px;
  text-align: left;
}
.stack > label {
  margin-top: 8px;
  font-size: 0.875rem;
  font-weight: 600;
}
.stack > input,
textarea {
  width: 100%;
  padding: 13px 14px;
  border: 1px solid #6b7280;
  border-radius: 12px;
  color: inherit;
  font: inherit;
  resize: none;
}
.stack > input:focus,
textarea:focus {
  outline-offset: -1px;
}
.stack > [aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}
.field-error {
  color: var(--error);
  font-size: 0.875rem;
}
.button {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-height: 50px;
  padding: 8px 28px;
  border: 1px solid rgb(0 0 0 / 10%);
  border-radius: 25px;
  background: var(--brand);
  color: var(--on-brand);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  filter: brightness(0.96);
}
.button:active {
  filter: brightness(0.88);
}
.stack > .button:first-of-type {
  margin-top: 12px;
}
.quiet {
  padding-inline: 14px;
  border-color: transparent;
  background: #fff;
  color: var(--muted);
}
.outlined {
  border-color: #d1d5db;
  background: #fff;
  color: var(--accent);
}
.destructive {
  background: var(--error);
  color: #fff;
}
progress {
  display: block;
  overflow: hidden;
  width: 100%;
  height: 8px;
  margin: 8px 0;
  border: 0;
  border-radius: 4px;
  background: var(--divider);
  appearance: none;
}
::-webkit-progress-bar {
  background: none;
}
::-webkit-progress-value {
  border-radius: 4px;
  background: var(--accent);
}
::-moz-progress-bar {
  background: var(--accent);
}

/* The shadow is the backdrop, which a dialog opened without scripts lacks. */
dialog {
  position: fixed;
  z-index: 2;
  inset: auto 0 0;
  overflow: auto;
  width: 100%;
  max-width: 460px;
  max-height: 94%;
  margin: 0 auto;
  padding: 24px 20px 12px;
  border: 0;
  border-radius: 20px 20px 0 0;
  color: inherit;
  box-shadow: 0 0 0 100vmax rgb(17 24 39 / 55%);
}
dialog::backdrop {
  background: none;
}
@media (min-width: 600px) {
  dialog {
    inset: 0;
    margin: auto;
    padding: 28px 28px 16px;
    border-radius: 20px;
  }
}
