// Import this module before expo-router, which reads the address on import and writes it back later.

/** Removes the parameter from the address, so that a reload keeps the data and the clock. */
function takeUrlParameter(name: string): string | null {
  const url = new URL(location.href);
  const value = url.searchParams.get(name);
  url.searchParams.delete(name);
  history.replaceState(null, '', url);
  return value;
}

export const launchParameters = {
  scenarioNames: takeUrlParameter('scenario'),
  now: takeUrlParameter('now'),
  fontScale: takeUrlParameter('fontScale'),
};
