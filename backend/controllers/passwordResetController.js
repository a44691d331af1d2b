import { passwordResetSchema } from '../domain/accountSchemas.js';
import { validateInput } from '../domain/fieldSchemas.js';
import { ValidationError } from '../domain/ValidationError.js';
import { isPasswordResetValid } from '../models/passwordResets.js';
import { resetPasswordWithToken } from '../services/accounts/passwords.js';
import {
  renderMessagePage,
  renderPasswordResetPage,
} from '../views/standalonePages.js';

const sendExpiredLinkPage = response =>
  response.status(404).send(
    renderMessagePage({
      tone: 'warning',
      title: 'This link has expired',
      text: 'A reset link works once, within an hour. Tap “Forgot password?” in the Yardmark app to get a new one.',
    }),
  );

export const requireValidResetLink = async (request, response, next) => {
  const { database } = request.app.locals;
  response.set('Cache-Control', 'no-store');
  if (await isPasswordResetValid(database, request.params.token)) {
    next();
  } else {
    sendExpiredLinkPage(response);
  }
};

export const showPasswordResetPage = (request, response) => {
  response.send(renderPasswordResetPage());
};

export const resetPassword = async (request, response) => {
  const { password } = validateInput(passwordResetSchema, {
    password: request.body.password,
  });
  const isReset = await resetPasswordWithToken(request.app.locals.database, {
    token: request.params.token,
    password,
  });
  if (!isReset) {
    sendExpiredLinkPage(response);
    return;
  }
  response.send(
    renderMessagePage({
      tone: 'success',
      title: 'Password changed',
      text: 'Open the Yardmark app and sign in with your new password.',
    }),
  );
};

export const showRefusedPassword = (error, request, response, next) => {
  if (error instanceof ValidationError) {
    response.status(422).send(renderPasswordResetPage(error.message));
  } else {
    next(error);
  }
};
