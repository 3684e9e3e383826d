import {listOfficers} from '../services/users.js';

const MAX_OFFICER_OPTIONS = 10_000;

/** Returns `{value, label}` for each officer. A duplicate name gets the phone number appended. */
export const listOfficerOptions = async (context, actor, filters = {}) => {
  const {items} = await listOfficers(context, actor, {
    ...filters,
    pageSize: MAX_OFFICER_OPTIONS,
  });
  // `items` is sorted by name, so duplicates are adjacent.
  return items.map(({id, name, phone}, index) => ({
    value: id,
    label: [items[index - 1]?.name, items[index + 1]?.name].includes(name)
      ? `${name} (${phone})`
      : name,
  }));
};
