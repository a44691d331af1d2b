import { suggestPlaces } from '../services/geodata/suggestPlaces.js';

export const searchPlaces = async (request, response) => {
  const { q: text, lat, lng } = request.query;
  const origin = [lat, lng].every(Number.isFinite) ? { lat, lng } : null;
  response.json({
    items: await suggestPlaces(request.scope.database, text, origin),
  });
};
