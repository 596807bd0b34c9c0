/* Fonts, colours and layout that the app page and the desktop page share. */

@font-face {
  font-family: Inter-Regular;
  src: url('../../packages/mobile/src/assets/native/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../../packages/mobile/src/assets/native/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../packages/mobile/src/assets/native/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../../packages/mobile/src/assets/native/fonts/Inter-Bold.ttf');
}

:root {
  --page: light-dark(#fcfcfc, #1c1c1e);
  --card: light-dark(#fff, #2c2c2e);
  --fill: light-dark(#f2f2f7, #2c2c2e);
  --thumb: light-dark(#fff, #505054);
  --text: light-dark(#111114, #fff);
  --secondary: light-dark(#6a6a6a, #aeaeb2);
  --accent: light-dark(#0761e0, #6cb2ff);
  --on-accent: light-dark(#fff, #06203f);
  --accent-tint: light-dark(#ebf3fe, #1f3047);
  --error: light-dark(#c62828, #ff8a80);
  --divider: light-dark(#e3e3e8, #3a3a3c);
  --field-border: #8a8a8f;
  color-scheme: light dark;
  font-synthesis: none;
  text-rendering: geometricPrecision;
  -webkit-font-smoothing: antialiased;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  background: var(--page);
}
#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll bars take no width. */
div {
  scrollbar-width: none;
}

.sample-notice {
  margin: 0;
  padding: 3px 8px;
  background: var(--accent-tint);
  color: var(--accent);
  font: 11px/14px Inter-SemiBold;
  text-align: center;
}

/* White in difference mode is dark over a light screen and light over a dark one. */
.system-bars {
  position: fixed;
  inset: 0;
  z-index: 100000;
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  padding: 17px 30px 0 38px;
  color: #fff;
  font: 16px/20px Inter-SemiBold;
  mix-blend-mode: difference;
  pointer-events: none;
}
.system-bars::before {
  content: attr(data-time);
}
.system-bars::after {
  content: '';
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

/*
 * A page cannot set env(safe-area-inset-*), so the bars' insets go to the
 * element that is padded by those variables.
 */
body:has(.system-bars) > [style*='safe-area-inset'] {
  padding: 48px 0 24px !important;
}
