import { useCachedQuery } from '../../store';

const TOKEN_MAX_AGE_MS = 60 * 60 * 1000;
const COVERAGE_MAX_AGE_MS = 60 * 1000;

/** Returns the query whose `token` signs tile and image URLs. */
export const useImageryAccess = () => {
  const { data, isLoading } = useCachedQuery(
    'imageryAccess',
    api => api.getImageryAccess(),
    {
      maxAgeMs: TOKEN_MAX_AGE_MS,
    },
  );
  return { token: data?.token, isLoading };
};

/** `imageryMetadata` is null where the server has no imagery, and while it is unknown. */
export const useImageryCoverage = position => {
  const [lng, lat] = position ?? [];
  const { data, isLoading } = useCachedQuery(
    `imageryCoverage/${lng},${lat}`,
    api => api.getImageryCoverage({ lat, lng }),
    { isEnabled: Boolean(position), maxAgeMs: COVERAGE_MAX_AGE_MS },
  );
  return { imageryMetadata: data?.imageryMetadata ?? null, isLoading };
};
