.home-screen {
  overflow: auto;
  background:
    radial-gradient(90% 50% at 100% 100%, #3e7f8c, transparent),
    radial-gradient(90% 60% at 0 30%, #3b4a8c, transparent), #16203c;
  color: #fff;
}

.home-clock {
  padding: 48px 28px 40px;
  font-size: 16px;
}

.home-clock time {
  display: block;
  font-size: 56px;
  letter-spacing: -1px;
}

.landscape .home-clock {
  padding-block: 8px 20px;
}

.app-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(72px, 1fr));
  gap: 24px 4px;
  align-items: start;
  padding: 0 16px 16px;
}

.landscape .app-grid {
  grid-template-columns: repeat(8, 1fr);
}

.app-grid button {
  display: grid;
  justify-items: center;
  gap: 8px;
  font-size: 12px;
  overflow-wrap: anywhere;
}

.app-icon {
  display: grid;
  flex: none;
  place-content: center;
  width: 56px;
  height: 56px;
  overflow: hidden;
  border-radius: 50%;
  background: #2b2660;
}

.page {
  background: var(--surface);
  font-size: 16px;
  line-height: 1.45;
}

.page-content {
  display: grid;
  align-content: start;
  gap: 20px;
  padding: 20px;
  overflow: auto;
}

.page h1 {
  font-size: 30px;
  font-weight: 400;
  line-height: 1.2;
}

.page p {
  color: var(--muted);
  font-size: 14px;
}

.page-row {
  display: flex;
  align-items: center;
  gap: 16px;
  font-size: 20px;
}

.page .switch {
  padding: 18px 20px;
  border-radius: 26px;
  background: var(--control);
}

.feed-item {
  display: grid;
  place-content: center;
  height: 180px;
  border-radius: 20px;
  background: linear-gradient(140deg, var(--app-color), transparent 220%);
  color: #fff;
  font-size: 44px;
}

.feed-item:nth-child(odd) {
  filter: hue-rotate(24deg);
}

.centered {
  align-items: center;
  justify-content: center;
  gap: 16px;
  text-align: center;
}

.cover-window {
  background: #12141f;
  color: #f6f0e1;
}

.cover-window h1 {
  padding: 0 24px 8px;
  font: 26px Fraunces-SemiBold;
}

.cover-window button {
  min-width: 220px;
  height: 48px;
  border-radius: 24px;
  background: #262b42;
  font-weight: 500;
}

.screen-off {
  background: #000;
  color: #afb4cc;
}

.scrim {
  background: #0009;
}

.dialog {
  display: grid;
  gap: 20px;
  box-sizing: border-box;
  width: min(312px, 90%);
  padding: 24px 24px 12px;
  border-radius: 28px;
  background: var(--surface);
  text-align: left;
}

.dialog h2 {
  font-size: 16px;
  font-weight: 500;
}

.dialog-fields {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  font-size: 36px;
}

.dialog select {
  padding: 10px 16px;
  border-radius: 10px;
  appearance: none;
  background: var(--control);
}

.dialog option {
  font-size: 16px;
}

.dialog-actions {
  display: flex;
  justify-content: end;
}

.dialog-actions button {
  min-width: 64px;
  height: 48px;
  padding: 0 12px;
  color: var(--accent);
  font-weight: 500;
}

.notice {
  position: absolute;
  inset: calc(var(--inset-top) + 4px) 10px auto calc(var(--inset-left) + 10px);
  display: flex;
  align-items: start;
  gap: 12px;
  padding: 14px 16px;
  border-radius: 24px;
  background: var(--control);
  box-shadow: 0 6px 24px #0006;
  line-height: 1.4;
}

.notice-content {
  display: grid;
  flex: 1;
  text-align: left;
}

.up-button {
  width: 48px;
  height: 48px;
}
