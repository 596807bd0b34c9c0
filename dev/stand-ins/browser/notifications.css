.notification-banner {
  position: fixed;
  z-index: 10000;
  top: 52px;
  right: 8px;
  left: 8px;
  display: grid;
  gap: 2px;
  min-height: 64px;
  align-content: center;
  padding: 12px 14px 12px 62px;
  border: 0;
  border-radius: 22px;
  background: #48484c;
  box-shadow: 0 8px 24px rgb(0 0 0 / 30%);
  color: #fff;
  font:
    14px/18px Inter-Regular,
    sans-serif;
  text-align: left;
  cursor: pointer;
}
.notification-banner::before {
  content: '';
  position: absolute;
  top: calc(50% - 19px);
  left: 13px;
  width: 38px;
  height: 38px;
  border-radius: 9px;
  background: url('../../../packages/mobile/src/assets/icon.svg') 0 0 / cover;
}
.notification-banner strong {
  font:
    14px/18px Inter-SemiBold,
    sans-serif;
}
