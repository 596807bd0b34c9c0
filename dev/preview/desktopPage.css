/* The wide layout and its phone frame. */

.desktop-page {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  min-height: 0;
  padding: 12px;
  background: light-dark(#e4e7ee, #0e0f12);
}
.phone-frame {
  box-sizing: border-box;
  flex: none;
  width: 410px;
  height: min(864px, 100%);
  overflow: hidden;
  border: 10px solid #08080a;
  border-radius: 56px;
  box-shadow:
    0 0 0 2px #505054,
    0 24px 60px rgb(10 20 50 / 25%);
}
.phone-frame iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}
