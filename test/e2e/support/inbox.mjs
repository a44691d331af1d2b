import { expect } from '@playwright/test';

/** Waits for an email to `address` whose subject matches, and returns the newest such email. */
export const waitForEmail = async (server, address, subjectPattern = /./) => {
  const findEmail = async () => {
    const response = await fetch(
      `${server.inboxUrl}/api/messages?${new URLSearchParams({ to: address })}`,
    );
    return (await response.json()).find(({ subject }) =>
      subjectPattern.test(subject),
    );
  };
  await expect
    .poll(findEmail, { message: `an email to ${address}` })
    .toBeDefined();
  return findEmail();
};

/** Opens the proposal or invoice link that was emailed to `address`, in a new page. */
export const openEmailedLink = async (
  context,
  server,
  address,
  subjectPattern,
) => {
  const { links } = await waitForEmail(server, address, subjectPattern);
  const page = await context.newPage();
  await page.goto(links.find(link => /\/[pi]\//.test(link)));
  return page;
};
