export const up = database =>
  database.raw('alter table emails add sent_at timestamptz(3)');

export const down = database => database.raw('alter table emails drop sent_at');
