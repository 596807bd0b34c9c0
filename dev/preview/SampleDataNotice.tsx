// Says that the data on screen is invented, when `npm run dev` has loaded any.

import type { ReactElement } from 'react';

export function SampleDataNotice(): ReactElement | null {
  if (!import.meta.env.VITE_HAS_SAMPLE_DATA) return null;
  return (
    <p role="note" className="sample-notice">
      Waits and comments here are samples, not real.
    </p>
  );
}
