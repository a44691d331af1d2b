html {
  scroll-padding-bottom: 120px;
}
.masthead {
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 16px;
  background: var(--brand);
  color: var(--on-brand);
  font-size: 0.8125rem;
}
.logo {
  display: grid;
  flex: none;
  place-content: center;
  min-width: 46px;
  max-width: 112px;
  height: 46px;
  padding: 4px;
  border-radius: 12px;
  background: #fff;
  color: var(--accent);
  font-size: 18px;
  font-weight: 700;
  object-fit: contain;
}
.company-name {
  font-size: 1.0625rem;
  font-weight: 700;
  line-height: 1.3;
}
.page {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-height: calc(100dvh - 78px);
  padding: 16px;
}
.content,
.sidebar {
  display: contents;
}
.notice {
  display: flex;
  gap: 12px;
  order: -2;
  padding: 14px 16px;
  border-radius: 16px;
  font-size: 0.875rem;
}
.notice b {
  display: block;
  font-size: 1rem;
}
.snapshot {
  display: grid;
  overflow: hidden;
  border-radius: 16px;
}
.snapshot img {
  grid-area: 1 / 1;
  width: 100%;
  aspect-ratio: 3 / 2;
  background: var(--divider);
  object-fit: contain;
}
figcaption {
  display: flex;
  grid-area: 1 / 1;
  flex-wrap: wrap;
  gap: 6px;
  align-self: end;
  padding: 10px 12px;
}
figcaption span {
  padding: 3px 10px 3px 8px;
  border-radius: 12px;
  background: #fff;
  font-size: 0.75rem;
  font-weight: 500;
}
figcaption b {
  font-weight: inherit;
}
figcaption i {
  display: inline-block;
  width: 0.8em;
  height: 0.8em;
  margin-right: 6px;
  border-radius: 3px;
}
.client-heading {
  padding-top: 4px;
}
.lines {
  width: 100%;
  border-spacing: 0;
}
.lines thead,
.wide-only {
  display: none;
}
.lines td {
  padding: 12px 0;
  border-bottom: 1px solid var(--divider);
}
.lines th {
  padding-bottom: 10px;
  border-bottom: 1px solid var(--divider);
  text-align: left;
}
.lines tr > :not(:first-child) {
  padding-left: 16px;
  text-align: right;
  white-space: nowrap;
}
.lines td:last-child {
  font-weight: 700;
}
.description {
  font-weight: 500;
  white-space: pre-line;
}
.option {
  display: flex;
  gap: 12px;
  align-items: center;
  margin: -12px 0;
  padding: 12px 0;
  cursor: pointer;
}
.option input {
  flex: none;
  width: 1.375rem;
  height: 1.375rem;
  accent-color: var(--accent);
}
.lines tr:has(input:not(:checked)) td:last-child {
  color: var(--muted);
  font-weight: 400;
}
.rows div,
.split {
  display: flex;
  gap: 0 16px;
  align-items: baseline;
  justify-content: space-between;
}
.rows div {
  padding: 3px 0;
  font-size: 0.9375rem;
}
.rows dt {
  color: var(--muted);
}
.rows dd {
  white-space: nowrap;
}
.emphasized > :is(dt, dd) {
  color: var(--text);
  font-size: 1.125rem;
  font-weight: 700;
}
.totals {
  padding-top: 12px;
}
.split {
  flex-wrap: wrap;
}
.amount {
  display: block;
  font-size: 2rem;
  font-weight: 700;
  line-height: 1.2;
}
.summary {
  order: -1;
}
.summary > .button {
  margin-top: 12px;
}
.assurance {
  display: flex;
  gap: 6px;
  align-items: center;
  justify-content: center;
}
.assurance .icon {
  width: 14px;
}
.instructions {
  margin-top: 14px;
  padding-top: 14px;
  border-top: 1px solid var(--divider);
}
.contact {
  margin-bottom: auto;
}
.contact a:not(.button) {
  display: flex;
  gap: 10px;
  align-items: center;
  min-height: 44px;
  padding: 6px 0;
  color: var(--accent);
  font-weight: 500;
  text-decoration: none;
}
.contact .button {
  margin-top: 8px;
}
@media screen and (max-width: 639px) {
  .lines {
    margin-top: -12px;
  }
  /* With no notice above it, a proposal's snapshot spans the screen. */
  .content:first-child .parties + .snapshot {
    margin: -16px -16px 0;
    border-radius: 0;
  }
}
@media screen and (max-width: 359px) {
  .masthead .nowrap {
    display: block;
  }
  .separator {
    display: none;
  }
}
@media screen {
  .print-only {
    display: none;
  }
}
