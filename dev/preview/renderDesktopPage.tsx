// The page for a wide window: the app in a phone frame, beside the panel. The
// frame is an iframe, so the app sees a phone-sized window.

import type { Root } from 'react-dom/client';

import './desktopPage.css';
import { Panel } from './panel/Panel';

export function renderDesktopPage(root: Root): void {
  root.render(
    <main className="desktop-page">
      <div className="phone-frame">
        <iframe
          title="Wayover"
          src={`${location.pathname}${location.search}`}
        />
      </div>
      <Panel />
    </main>
  );
}
