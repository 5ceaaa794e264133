import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesProvider';

import { loadPackages, type PackagesResult } from './billingActions';

interface PackagesQuery {
  /** Null while loading. */
  result: PackagesResult | null;
  reloadPackages: () => void;
}

export function usePackages(): PackagesQuery {
  const services = useServices();
  const [result, setResult] = useState<PackagesResult | null>(null);
  const hasFailed = result !== null && result.status !== 'loaded';

  useEffect(() => {
    if (result === null) void loadPackages(services).then(setResult);
  }, [services, result]);

  // The baker may be returning from the phone's network or account settings.
  useEffect(
    () => (hasFailed ? services.system.onForeground(() => setResult(null)) : undefined),
    [services, hasFailed],
  );

  return { result, reloadPackages: () => setResult(null) };
}
