const parseVersion = version => {
  const parts = version.split('.').map(part => parseInt(part, 10));
  return [0, 1, 2].map(index => parts[index] ?? 0);
};

const isOlderVersion = (version, otherVersion) => {
  const otherParts = parseVersion(otherVersion);
  const difference = parseVersion(version)
    .map((part, index) => part - otherParts[index])
    .find(partDifference => partDifference !== 0);
  return difference < 0;
};

/** Returns 'required', 'available' or 'current'. */
export const getUpdateStatus = (appVersion, {minVersion, latestVersion}) => {
  if (isOlderVersion(appVersion, minVersion)) {
    return 'required';
  }
  return isOlderVersion(appVersion, latestVersion) ? 'available' : 'current';
};
