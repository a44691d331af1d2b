import bcrypt from 'bcryptjs';

const BCRYPT_COST = 10;

// Compared when the email is unknown, so that both cases take the same time.
const UNMATCHABLE_HASH = bcrypt.genSaltSync(BCRYPT_COST).padEnd(60, '.');

export const hashDigest = ({ digest }) => bcrypt.hashSync(digest, BCRYPT_COST);

export const compareDigest = ({ digest, passwordHash = UNMATCHABLE_HASH }) =>
  bcrypt.compareSync(digest, passwordHash);
