/**
 * Moves every company's counters past the values that were issued after the
 * backup. A sequence grows by one for each write, so the time in milliseconds
 * exceeds every lost value, including those that followed an earlier restore.
 * @param {number} skipCount How many document numbers to leave unused.
 * @returns {Promise<number>} The number of companies.
 */
export const advanceRestoredCompanies = (database, skipCount) => {
  const sequence = Date.now();
  return database('companies')
    .increment({ nextProposalNumber: skipCount, nextInvoiceNumber: skipCount })
    .update({ changeSequence: sequence, restoredSequence: sequence });
};
