/* The panel's lock screen and home screen. */

.panel-surfaces {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
  align-items: start;
  column-gap: 32px;
}
.wallpaper {
  box-sizing: border-box;
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-height: 352px;
  padding: 12px;
  border-radius: 30px;
  background: linear-gradient(160deg, #0a2a5e, #0761e0);
  color: #fff;
}
.lock-screen time {
  margin: auto;
  font: 64px/72px Inter-SemiBold;
  letter-spacing: -0.04em;
}
.panel .lock-screen p {
  padding: 0 48px 48px;
  text-align: center;
}
.swipe-button {
  align-self: center;
  height: 32px;
  padding: 0 14px;
  border: 0;
  border-radius: 16px;
  background: rgb(0 0 0 / 25%);
  color: inherit;
  font: 13px Inter-SemiBold;
  cursor: pointer;
}
