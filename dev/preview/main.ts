// The preview's entry. A wide window shows a phone frame beside the panel, and
// the frame loads this page again. Anything narrower shows the app alone.

import { createRoot } from 'react-dom/client';

import iconUrl from '../../packages/mobile/src/assets/icon.svg';

const MIN_PANEL_WINDOW_WIDTH = 900;

const isFramed = window.self !== window.top;
const root = createRoot(document.getElementById('root')!);
document.querySelector<HTMLLinkElement>('link[rel=icon]')!.href = iconUrl;

if (isFramed || window.innerWidth < MIN_PANEL_WINDOW_WIDTH) {
  const { renderApp } = await import('./renderApp');
  await renderApp(root, isFramed);
} else {
  const { renderDesktopPage } = await import('./renderDesktopPage');
  renderDesktopPage(root);
}
