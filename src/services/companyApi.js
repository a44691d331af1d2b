/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @param {import('./httpClient').HttpClient} http */
export const createCompanyApi = http => ({
  /** @returns {Promise<Schemas['Company']>} */
  createCompany: body => http.sendCommand('post', '/companies', body),

  /** @returns {Promise<Schemas['Company']>} */
  getCompany: () => http.getJson('/company'),

  /**
   * @param {Schemas['CompanySettings']} settings
   * @returns {Promise<Schemas['Company']>}
   */
  updateCompany: settings => http.sendCommand('patch', '/company', settings),
});
