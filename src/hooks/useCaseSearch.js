import {useMemo, useState} from 'react';

import {searchCases} from '@utils/searchCases';

export const useCaseSearch = cases => {
  const [query, setQuery] = useState('');
  const matchingCases = useMemo(
    () => searchCases(cases, query),
    [cases, query],
  );
  return {query, setQuery, matchingCases};
};
