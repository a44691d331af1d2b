import supertest from 'supertest';

export const requestPasswordReset = ({ server, user }) =>
  supertest(server.url)
    .post('/auth/password-resets')
    .send({ email: user.email })
    .expect(204);
