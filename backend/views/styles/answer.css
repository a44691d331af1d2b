.answer-bar {
  position: sticky;
  bottom: 0;
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
  order: 1;
  margin: 4px -16px -16px;
  padding: 12px 16px 16px;
  border-radius: 20px 20px 0 0;
  background: #fff;
  box-shadow: 0 -2px 14px rgb(17 24 39 / 12%);
}
.answer-bar .eyebrow {
  display: none;
}
.answer-bar .amount {
  font-size: 1.5rem;
}
.answer-buttons {
  display: flex;
  flex: 1;
  gap: 4px;
  justify-content: end;
  white-space: nowrap;
}
/* The buttons stretch only when a long total wraps them onto their own row. */
.answer-bar > p {
  flex-grow: 999;
}
.answer-buttons > .button {
  flex-grow: 1;
}
.accept-summary {
  margin-top: 8px;
  padding: 10px 14px;
  border-radius: 12px;
  background: var(--page);
}
[aria-busy='true'] {
  opacity: 0.35;
  transition: opacity 0.2s 0.15s;
}
@media (max-width: 359px) {
  .answer-bar .amount {
    font-size: 1.125rem;
  }
  .answer-bar small {
    font-size: 0.75rem;
  }
  .answer-bar .button {
    padding-inline: 16px;
  }
  .answer-bar .quiet {
    padding-inline: 6px;
  }
}
