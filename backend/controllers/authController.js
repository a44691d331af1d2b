import {
  passwordResetRequestSchema,
  signInSchema,
  signUpSchema,
} from '../domain/accountSchemas.js';
import { validateInput } from '../domain/fieldSchemas.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { deleteSession } from '../models/sessions.js';
import { registerUser, startSession } from '../services/accounts/accounts.js';

export const signUp = async (request, response) => {
  const { email, password, displayName = email.split('@')[0] } = request.body;
  const input = validateInput(signUpSchema, { email, password, displayName });
  response
    .status(201)
    .json(await registerUser(request.app.locals.database, input));
};

export const signIn = async (request, response) => {
  const credentials = validateInput(signInSchema, request.body);
  response.json(await startSession(request.app.locals.database, credentials));
};

export const signOut = async (request, response) => {
  await deleteSession(request.scope.database, request.sessionToken);
  response.status(204).end();
};

/** The job looks the address up, so neither reply nor timing reveals it. */
export const requestPasswordReset = async (request, response) => {
  const { email } = validateInput(passwordResetRequestSchema, request.body);
  await enqueueJob(request.app.locals.database, 'sendPasswordResetEmail', {
    email,
  });
  response.status(204).end();
};
