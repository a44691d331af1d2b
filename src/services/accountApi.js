/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @param {import('./httpClient').HttpClient} http */
export const createAccountApi = http => ({
  /** @returns {Promise<Schemas['Session']>} */
  signUp: data =>
    http.sendRequest({ method: 'post', url: '/auth/sign-up', data }),

  /** @returns {Promise<Schemas['Session']>} */
  signIn: data =>
    http.sendRequest({ method: 'post', url: '/auth/sign-in', data }),

  signOut: () => http.sendCommand('post', '/auth/sign-out'),

  requestPasswordReset: data =>
    http.sendRequest({ method: 'post', url: '/auth/password-resets', data }),

  /** @returns {Promise<Schemas['User']>} */
  getAccount: () => http.getJson('/account'),

  /** @returns {Promise<Schemas['User']>} */
  updateAccount: body => http.sendCommand('patch', '/account', body),

  changePassword: body => http.sendCommand('post', '/account/password', body),

  deleteAccount: body => http.sendCommand('post', '/account/deletion', body),
});
