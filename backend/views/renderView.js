import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { memoize } from 'es-toolkit';
import { Eta } from 'eta';

const eta = new Eta({
  views: fileURLToPath(new URL('.', import.meta.url)),
  cache: true,
});

const readStyles = memoize(name =>
  readFileSync(new URL(`styles/${name}.css`, import.meta.url), 'utf8'),
);

/** Returns the HTML of a template in views/. `<%= %>` escapes its value. */
export const renderView = (templateName, view) =>
  eta.render(templateName, { ...view, readStyles });
