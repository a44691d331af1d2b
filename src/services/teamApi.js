/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @param {import('./httpClient').HttpClient} http */
export const createTeamApi = http => ({
  /** @returns {Promise<{ items: Schemas['User'][] }>} */
  listMembers: () => http.getJson('/members'),

  /** @returns {Promise<Schemas['User']>} */
  updateMember: (id, body) => http.sendCommand('patch', `/members/${id}`, body),

  removeMember: id => http.sendCommand('delete', `/members/${id}`),

  /** @returns {Promise<{ items: Schemas['Invite'][] }>} */
  listInvites: () => http.getJson('/invites'),

  /** @returns {Promise<Schemas['Invite']>} */
  createInvite: (body = {}) => http.sendCommand('post', '/invites', body),

  /** @returns {Promise<Schemas['Company']>} */
  acceptInvite: body => http.sendCommand('post', '/invites/accept', body),

  revokeInvite: id => http.sendCommand('delete', `/invites/${id}`),
});
