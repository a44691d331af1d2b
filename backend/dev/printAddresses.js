import { TEST_LOGINS } from './testLogins.js';

const formatRows = rows =>
  rows.map(([name, value]) => `  ${name.padEnd(17)}${value}`).join('\n');

export const printAddresses = ({ url, standIns }) => {
  const addresses = formatRows([
    ['Browser preview', `http://localhost:${process.env.PREVIEW_PORT ?? 5173}`],
    ['Metro', `http://localhost:${process.env.RCT_METRO_PORT ?? 8081}`],
    ['Server', url],
    ['Mail inbox', standIns.inbox.url],
    ['Card processor', standIns.cardProcessor.url],
  ]);
  const logins = formatRows(
    TEST_LOGINS.map(({ role, email, password }) => [
      role,
      `${email}  ${password}`,
    ]),
  );
  console.log(
    `\nYardmark is running.\n${addresses}\n\nTest logins\n${logins}\n`,
  );
  console.log('Demo streets: Cedar Ct, Maple St and Oak Ridge Dr.\n');
};
