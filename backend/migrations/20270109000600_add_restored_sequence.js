// The company's change_sequence when it was last restored from a backup.
export const up = database =>
  database.raw(
    'alter table companies add restored_sequence bigint not null default 0',
  );

export const down = database =>
  database.raw('alter table companies drop restored_sequence');
