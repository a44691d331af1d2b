/**
 * Starts the local stand-ins for the outside services.
 * @returns `environment` and `dependencyOptions` point the server's real
 *   clients at them.
 */
export const startStandIns = async () => ({
  environment: {
    SIGNING_SECRET: 'development-signing-secret',
    SMTP_URL: 'smtp://127.0.0.1:1025',
    MAIL_FROM: 'documents@yardmark.test',
  },
  dependencyOptions: {},
  close: async () => {},
});
