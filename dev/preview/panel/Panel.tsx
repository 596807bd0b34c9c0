// The controls beside the phone frame. Each section is a file of its own.

import type { ReactElement } from 'react';

import iconUrl from '../../../packages/mobile/src/assets/icon.svg';
import { SampleDataNotice } from '../SampleDataNotice';
import { ClockSection } from './ClockSection';
import { ConnectionSection } from './ConnectionSection';
import { LocationSection } from './LocationSection';
import { LoginsSection } from './LoginsSection';
import { MailboxSection } from './MailboxSection';
import './panel.css';
import { PurchasesSection } from './PurchasesSection';
import { PushesSection } from './PushesSection';
import { SurfaceSections } from './SurfaceSections';

export function Panel(): ReactElement {
  return (
    <section className="panel" aria-label="Preview controls">
      <header>
        <img src={iconUrl} alt="" width={44} height={44} />
        <div>
          <h1>Wayover</h1>
          <p>The phone app’s screens, in your browser</p>
        </div>
      </header>
      <SampleDataNotice />
      <div className="panel-sections">
        <LoginsSection />
        <MailboxSection />
        <ConnectionSection />
        <ClockSection />
        <LocationSection />
        <PurchasesSection />
        <PushesSection />
      </div>
      <SurfaceSections />
    </section>
  );
}
