@media print, (min-width: 640px) {
  .lines thead {
    display: table-header-group;
  }
  .lines small {
    display: none;
  }
  .wide-only {
    display: table-cell;
    color: var(--muted);
  }
  .totals {
    width: 24rem;
    margin-left: auto;
  }
}

@media screen and (min-width: 960px) {
  .masthead,
  .page {
    padding: 24px max(24px, 50% - 540px);
  }
  .masthead {
    gap: 16px;
    font-size: 0.9375rem;
  }
  .logo {
    min-width: 56px;
    max-width: 180px;
    height: 56px;
    font-size: 26px;
  }
  .company-name {
    font-size: 1.375rem;
  }
  .page {
    display: grid;
    grid-template-columns: minmax(0, 1fr) 340px;
    gap: 24px;
    align-items: start;
    min-height: 0;
    padding-bottom: 56px;
  }
  .notice {
    grid-column: 1 / -1;
  }
  .content,
  .sidebar {
    display: flex;
    flex-direction: column;
    gap: 16px;
  }
  .sidebar {
    position: sticky;
    top: 24px;
  }
  .card {
    padding: 24px;
  }
  .client-heading {
    order: -1;
    padding: 0;
  }
  .client-heading h1 {
    font-size: 1.75rem;
  }
  .answer-bar {
    position: static;
    display: grid;
    gap: 16px;
    order: 0;
    margin: 0;
    padding: 24px 24px 12px;
    border-radius: 16px;
    box-shadow: var(--shadow);
  }
  .answer-bar .eyebrow {
    display: block;
  }
  .answer-bar .amount {
    font-size: 2rem;
  }
  .answer-buttons {
    flex-direction: column-reverse;
  }
}
