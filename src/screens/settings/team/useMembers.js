import { useCachedQuery } from '../../../store';

/** `members` is undefined until the first response. */
const useMembers = () => {
  const { data, ...query } = useCachedQuery('members', api =>
    api.listMembers(),
  );
  return { members: data?.items, ...query };
};

export default useMembers;
