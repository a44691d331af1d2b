:root {
  --text: #111827;
  --muted: #4b5563;
  --error: #b91c1c;
  --page: #f3f4f6;
  --divider: #e5e7eb;
  --shadow: 0 1px 3px rgb(17 24 39 / 8%);
  color-scheme: only light;
  -webkit-text-size-adjust: 100%;
  print-color-adjust: exact;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.4 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    'Noto Sans',
    Arial,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}
h1,
h2 {
  font-size: 1.375rem;
  line-height: 1.25;
}
small {
  display: block;
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 400;
}
.muted {
  color: var(--muted);
  font-size: 0.9375rem;
}
.nowrap {
  white-space: nowrap;
}
.prose {
  color: var(--muted);
  font-size: 0.9375rem;
  line-height: 1.5;
  white-space: pre-line;
}
.eyebrow,
th {
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
.eyebrow {
  margin-bottom: 8px;
}
.card {
  padding: 16px;
  border-radius: 16px;
  background: #fff;
  box-shadow: var(--shadow);
}
.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.chip {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 99px;
  background: var(--page);
  color: #374151;
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}
.neutral {
  background: #e5e7eb;
  color: #374151;
}
.success,
.accepted,
.paid {
  background: #d1fae5;
  color: #065f46;
}
.warning,
.partially_paid {
  background: #fef3c7;
  color: #92400e;
}
.error,
.declined,
.overdue {
  background: #fee2e2;
  color: #991b1b;
}
.standalone {
  display: grid;
  gap: 12px;
  width: min(420px, 100% - 32px);
  margin: 14vh auto 32px;
  padding: 32px 24px;
  text-align: center;
}
.badge {
  justify-self: center;
  padding: 18px;
  border-radius: 50%;
  line-height: 0;
}
.badge .icon {
  width: 36px;
  height: 36px;
}
