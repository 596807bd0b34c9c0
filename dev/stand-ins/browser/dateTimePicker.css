/* The date and time picker's dialog. The variables come from the preview's page. */

.picker {
  display: flex;
  flex: 1;
  flex-direction: column;
  background: rgb(0 0 0 / 40%);
}
.picker-backdrop {
  flex: 1;
}
.picker form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 24px 12px;
  padding: 24px 16px 40px;
  border-radius: 22px 22px 0 0;
  background: var(--page);
  color: var(--text);
}
.picker label {
  display: grid;
  grid-column: span 2;
  gap: 16px;
  font: 20px/26px Inter-Bold;
  letter-spacing: -0.02em;
}
.picker input {
  height: 56px;
  min-width: 0;
  padding: 0 16px;
  border: 1px solid var(--field-border);
  border-radius: 14px;
  background: var(--card);
  color: inherit;
  font: 18px Inter-SemiBold;
}
.picker button {
  height: 52px;
  border: 0;
  border-radius: 16px;
  background: var(--accent-tint);
  color: var(--accent);
  font: 16px Inter-SemiBold;
  cursor: pointer;
}
.picker button[type='submit'] {
  background: var(--accent);
  color: var(--on-accent);
}
