/* The panel, and the rows, items and controls that its sections share. */

.panel {
  box-sizing: border-box;
  flex: none;
  width: 408px;
  max-height: 100%;
  overflow-y: auto;
  padding: 24px 24px 8px;
  border-radius: 22px;
  background: var(--page);
  color: var(--text);
  font: 13px/18px Inter-Medium;
  font-variant-numeric: tabular-nums;
}
.panel :is(h1, h2, p) {
  margin: 0;
}
.panel header {
  display: flex;
  align-items: center;
  gap: 12px;
}
.panel header img {
  border-radius: 11px;
}
.panel h1 {
  font: 20px/26px Inter-Bold;
  letter-spacing: -0.02em;
}
.panel h2 {
  font: 14px/20px Inter-Bold;
}
.panel :is(header, hgroup) p {
  color: var(--secondary);
}
.panel .sample-notice {
  margin-top: 16px;
  padding: 10px 12px;
  border-radius: 12px;
  font: 13px/18px Inter-SemiBold;
  text-align: left;
}
.panel section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 14px 0 16px;
  break-inside: avoid;
  border-top: 1px solid var(--divider);
}
.panel hgroup {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
}
.panel [role='alert'] {
  color: var(--error);
}
.panel :is(button, input, select):where(:not(.wallpaper *)) {
  box-sizing: border-box;
  height: 36px;
  padding: 0 10px;
  border: 0;
  border-radius: 10px;
  font: 13px Inter-SemiBold;
}
.panel :is(input, select) {
  min-width: 0;
  border: 1px solid var(--field-border);
  background: var(--card);
  color: inherit;
}
.panel button:where(:not(.wallpaper *)) {
  flex: auto;
  background: var(--accent-tint);
  color: var(--accent);
  cursor: pointer;
}
.panel button:is(:active, :disabled) {
  opacity: 0.5;
}
.panel .panel-quiet {
  background: var(--fill);
  color: inherit;
}
.panel-row {
  display: flex;
  gap: 6px;
}
.panel-item {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 28px;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--fill);
  color: var(--secondary);
  overflow-wrap: anywhere;
}
.panel-item strong {
  flex: none;
  color: var(--text);
  font: 18px Inter-Bold;
  letter-spacing: 0.06em;
  user-select: all;
}
.panel-segments {
  display: flex;
  padding: 3px;
  border-radius: 13px;
  background: var(--fill);
}
.panel .panel-segments button {
  flex: 1;
  height: 32px;
  background: none;
  color: var(--secondary);
}
.panel .panel-segments [aria-pressed='true'] {
  background: var(--thumb);
  box-shadow: 0 1px 3px rgb(0 0 0 / 15%);
  color: var(--text);
}

.panel-sections {
  columns: 340px;
  column-gap: 32px;
  margin-top: 16px;
}

@media (min-width: 1260px) {
  .panel {
    width: 768px;
  }
}
