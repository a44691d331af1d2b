@page {
  margin: 12mm 16mm 16mm;
}

@media print {
  html {
    font-size: 12px;
  }
  body {
    /* Chromium clips glyphs that touch the page margin. */
    padding: 0 2px;
    background: none;
    font-variant-ligatures: no-common-ligatures;
  }
  .page,
  .content {
    display: block;
    min-height: 0;
    padding: 0;
  }
  .screen-only,
  dialog[open] {
    display: none;
  }
  .masthead {
    padding: 14px 20px 14px 14px;
    border-radius: 16px;
  }
  .company-name {
    font-size: 1.5rem;
  }
  .document-name {
    margin-left: auto;
    padding-left: 16px;
    font-size: 1rem;
    text-align: right;
    white-space: nowrap;
  }
  .document-name b {
    display: block;
    font-size: 1.5rem;
    line-height: 1.2;
  }
  .parties {
    display: grid;
    grid-template-columns: 1fr 1fr minmax(190px, auto);
    gap: 24px;
    margin: 18px 0;
  }
  .parties .rows {
    margin-top: -5px;
    white-space: nowrap;
  }
  .snapshot {
    grid-template-columns: 360px 1fr;
    margin-top: 16px;
    background: var(--page);
    break-inside: avoid;
  }
  .card + .snapshot {
    grid-template-columns: 270px 1fr;
  }
  figcaption {
    grid-area: 1 / 2;
    flex-direction: column;
    align-self: center;
    padding: 12px 20px;
  }
  figcaption b {
    margin-left: auto;
    font-weight: 700;
  }
  figcaption span {
    display: flex;
    align-items: center;
    padding: 0;
    background: none;
    font-size: 1rem;
  }
  .card {
    margin-top: 16px;
    padding: 0;
    border-radius: 0;
    box-shadow: none;
  }
  .eyebrow {
    margin-bottom: 4px;
    break-after: avoid;
  }
  .lines th {
    border-bottom: 2px solid var(--accent);
  }
  .lines td {
    padding-block: 6px;
  }
  tr,
  .totals,
  .payments,
  .signature {
    break-inside: avoid;
  }
  .totals {
    break-before: avoid;
  }
  .rows div {
    padding: 2px 0;
  }
  .signature {
    display: grid;
    grid-auto-flow: column;
    grid-template-columns: 2fr 1fr;
    gap: 32px;
    align-items: end;
    margin-top: 12px;
    color: var(--muted);
    font-size: 0.8125rem;
  }
  .how-to-pay {
    display: flex;
    gap: 32px;
    align-items: start;
    justify-content: space-between;
  }
  .button {
    flex: none;
    min-height: 36px;
    border: 0;
    font-size: 1rem;
    padding-inline: 20px;
  }
  .signature b {
    display: block;
    min-height: 26px;
    margin-bottom: 4px;
    border-bottom: 1px solid var(--muted);
    color: var(--text);
    font-size: 1.125rem;
  }
}
