// The frame of one section of the panel.

import type { ReactElement, ReactNode } from 'react';

interface PanelSectionProps {
  title: string;
  hint?: string;
  error?: string | null;
  children: ReactNode;
}

export function PanelSection({
  title,
  hint,
  error,
  children,
}: PanelSectionProps): ReactElement {
  return (
    <section>
      <hgroup>
        <h2>{title}</h2>
        {hint && <p>{hint}</p>}
      </hgroup>
      {children}
      {error && <p role="alert">{error}</p>}
    </section>
  );
}
