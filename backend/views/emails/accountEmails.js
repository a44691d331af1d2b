import { formatInstantDate } from '../documentView.js';

export const buildInviteEmail = ({ company, user }, invite) => ({
  subject: `Join ${company.name} on Yardmark`,
  heading: 'You are invited to the team',
  paragraphs: [
    `${user.displayName} invited you to join ${company.name} as an ${invite.role}.`,
    'Open the Yardmark app, tap “Join your team with an invite code”, and enter this code. It works once.',
  ],
  highlight: { label: 'Invite code', value: invite.inviteCode },
  facts: [
    { label: 'Expires', value: formatInstantDate(invite.expiresAt, company) },
  ],
});

export const buildPasswordResetEmail = (user, token) => ({
  subject: 'Reset your Yardmark password',
  heading: 'Reset your password',
  paragraphs: [
    `Use the link below to choose a new password for ${user.email}. It works once, within an hour.`,
    'If you did not ask for this, ignore this email. Your password stays the same.',
  ],
  action: { label: 'Choose a new password', path: `/reset-password/${token}` },
});
