import { useEffect, useState } from 'react';

import type { Services } from '@/services/services';
import { NewerFormatError } from '@/storage/record';

import { startApplication } from './startApplication';

export type StartupStatus = 'loading' | 'ready' | 'readFailed' | 'newerFormat';

export function useStartup(services: Services): { status: StartupStatus; retryStartup: () => void } {
  const [status, setStatus] = useState<StartupStatus>('loading');
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isMounted = true;
    let stopApplication: (() => void) | undefined;
    startApplication(services).then(
      (stop) => {
        if (!isMounted) return stop();
        stopApplication = stop;
        setStatus('ready');
      },
      (error: unknown) => setStatus(error instanceof NewerFormatError ? 'newerFormat' : 'readFailed'),
    );
    return () => {
      isMounted = false;
      stopApplication?.();
    };
  }, [services, retryCount]);

  function retryStartup(): void {
    setStatus('loading');
    setRetryCount(retryCount + 1);
  }

  return { status, retryStartup };
}
