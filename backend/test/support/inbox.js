/** Runs the due jobs, then returns the emails to `address`, newest first. */
export const readEmails = async (server, address) => {
  await server.runJobs();
  return server.standIns.inbox.listMessages(address);
};

export const readSubjects = async (server, address) =>
  (await readEmails(server, address)).map(({ subject }) => subject);
