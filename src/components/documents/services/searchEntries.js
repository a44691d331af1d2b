import { getLabelName } from '../../../../backend/domain/labels';
import {
  buildSearchText,
  getSearchTerms,
  matchesSearchTerms,
} from '../../../../backend/domain/search';

/** Filters price items and packages by their name and label. */
export const searchEntries = (entries, query) => {
  const terms = getSearchTerms(query);
  return terms.length === 0
    ? entries
    : entries.filter(({ name, label }) =>
        matchesSearchTerms(buildSearchText([name, getLabelName(label)]), terms),
      );
};
