export const getTimestamp = clock => new Date(clock.getTimeMs()).toISOString();
