// To change a stored format, append a function to its list (see `openDatabase`) and add
// a fixture of the new format. An empty list means format 1.

/** The database of settings and the last known AppConfig. */
export const DEVICE_MIGRATIONS = [];

/** Each officer's database of cases, sessions, media and jobs. */
export const OFFICER_MIGRATIONS = [];
