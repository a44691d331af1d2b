export const getHealth = async (request, response) => {
  await request.app.locals.database.raw('select 1');
  response.json({ status: 'ok' });
};
