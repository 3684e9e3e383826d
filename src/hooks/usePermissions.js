import {useCallback, useEffect, useState} from 'react';

import {useServices} from '@providers/ServicesProvider';

const PROMPTABLE_STATUSES = ['denied', 'approximate'];

/**
 * Tracks the permissions in the constant array `names`, and checks them again when the app
 * becomes active. `statuses` is null until the first check.
 */
export const usePermissions = names => {
  const {appState, permissions} = useServices();
  const [statuses, setStatuses] = useState(null);
  const [promptedNames, setPromptedNames] = useState([]);

  const refresh = useCallback(async () => {
    const entries = await Promise.all(
      names.map(async name => [
        name,
        await permissions.check(name).catch(() => 'denied'),
      ]),
    );
    setStatuses(Object.fromEntries(entries));
  }, [names, permissions]);

  useEffect(() => {
    refresh();
    return appState.subscribe(isActive => isActive && refresh());
  }, [appState, refresh]);

  // Android's `check` reports a blocked permission as denied, so the request after a refusal opens the settings.
  const canPrompt = name =>
    PROMPTABLE_STATUSES.includes(statuses[name]) &&
    !promptedNames.includes(name);

  /** Shows the system's prompt, or opens the settings that resolve the status. */
  const request = async name => {
    if (!canPrompt(name)) {
      await permissions.openSettings(name, statuses[name]);
      return;
    }
    const status = await permissions.request(name);
    setStatuses(previousStatuses => ({...previousStatuses, [name]: status}));
    setPromptedNames(previousNames => [...previousNames, name]);
  };

  const missingName =
    statuses && (names.find(name => statuses[name] !== 'granted') ?? null);

  return {
    statuses,
    missingName,
    isGranted: statuses !== null && missingName === null,
    canPrompt,
    request,
    refresh,
  };
};
