import { suggestPlaces } from '../services/geodata/suggestPlaces.js';

export const searchPlaces = async (request, response) => {
  const { q: text, lat, lng } = request.query;
  const origin = lat === undefined || lng === undefined ? null : { lat, lng };
  response.json({
    items: await suggestPlaces(request.scope.database, text, origin),
  });
};
