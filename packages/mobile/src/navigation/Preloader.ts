// Shortly after launch, refreshes the catalogue and mounts the unopened tabs. Each
// tab then opens at once, and has downloaded what it needs offline.

import { useEffect, useEffectEvent, useState } from 'react';

import { useCrossingsDownload } from '../hooks/crossings/useCrossings';
import type { TabParams } from './types';

/** Leaves the CPU and the connection to the waits first. */
const PRELOAD_DELAY_MS = 1000;
const PRELOADED_TABS: (keyof TabParams)[] = ['Schengen', 'Guide', 'Account'];

interface PreloaderProps {
  preloadTab(name: keyof TabParams): void;
}

export function Preloader({ preloadTab }: PreloaderProps): null {
  const [hasStarted, setHasStarted] = useState(false);
  useCrossingsDownload(hasStarted);

  const startPreloading = useEffectEvent(() => {
    setHasStarted(true);
    for (const name of PRELOADED_TABS) preloadTab(name);
  });
  useEffect(() => {
    const timer = setTimeout(() => startPreloading(), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return null;
}
