// The version of a record that the server has not created yet.
const UNSYNCED_VERSION = 0;

/** Remembers which versions of a record resulted from this phone's edits. */
export const createOwnVersions = () => {
  const nextVersions = new Map();
  const getKey = (id, version) => `${id}/${version}`;

  const recordEdit = (id, baseVersion = UNSYNCED_VERSION, savedVersion) => {
    if (savedVersion > baseVersion) {
      nextVersions.set(getKey(id, baseVersion), savedVersion);
    }
  };

  /** Advances `version` over own edits, and stops at anyone else's. */
  const rebaseVersion = (id, version = UNSYNCED_VERSION) => {
    const nextVersion = nextVersions.get(getKey(id, version));
    return nextVersion ? rebaseVersion(id, nextVersion) : version;
  };

  return { recordEdit, rebaseVersion };
};
