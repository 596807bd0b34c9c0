// A row of buttons of which one is selected.

import type { ReactElement } from 'react';

interface PanelSegmentsProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function PanelSegments<Value>({
  options,
  value,
  onChange,
}: PanelSegmentsProps<Value>): ReactElement {
  return (
    <div className="panel-segments">
      {options.map(option => (
        <button
          key={option.label}
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
        >
          {option.label}
        </button>
      ))}
    </div>
  );
}
