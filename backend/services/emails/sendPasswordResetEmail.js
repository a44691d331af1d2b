import { createPasswordReset } from '../../models/passwordResets.js';
import { findUser } from '../../models/users.js';
import { YARDMARK_BRAND } from '../../views/brandView.js';
import { buildPasswordResetEmail } from '../../views/emails/accountEmails.js';
import { renderEmail } from '../../views/emails/renderEmail.js';

/** A task. It bypasses the emails table, which would store the token. */
export const sendPasswordResetEmail = async (dependencies, { email }) => {
  const { database, mailer } = dependencies;
  const user = await findUser(database, { email });
  if (!user) {
    return;
  }
  const token = await createPasswordReset(database, user.id);
  const content = buildPasswordResetEmail(user, token);
  await mailer.sendMail(
    await renderEmail(dependencies, {
      recipient: email,
      sender: YARDMARK_BRAND,
      content,
    }),
  );
};
