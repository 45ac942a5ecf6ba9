.stage {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 24px;
  min-width: 0;
}

.screen {
  position: relative;
  overflow: clip;
  background: #000;
  /* Also makes the screen the containing block of fixed descendants. */
  transform: scale(var(--scale));
  transform-origin: 0 0;
  user-select: none;
}

.preview:not(.full-window) .screen {
  border-radius: 36px;
  box-shadow:
    0 0 0 9px #08080d,
    0 0 0 10px #474a5e,
    0 24px 60px #0005;
}

.screen * {
  scrollbar-width: none;
}

/* Android draws no focus ring inside a text field. */
.activity :is(input, textarea) {
  outline: none;
}

.layer {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  isolation: isolate;
}

.layer.padded {
  padding: var(--inset-top) 0 var(--inset-bottom) var(--inset-left);
}

/* A hidden SVG must still lend its gradients and clip paths to later copies, which share their ids. */
.activity[inert] {
  visibility: hidden;
  opacity: 0;
}

.activity[inert] :is(defs, clipPath, mask) {
  visibility: visible;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 3px;
  height: var(--inset-top);
  padding: 0 26px;
  color: #fff;
  font-weight: 500;
  pointer-events: none;
}

.status-bar.dark-content {
  color: #1e2138;
}

.status-bar .icon {
  font-size: 16px;
}

.status-bar time {
  margin-right: auto;
}

.camera {
  position: absolute;
  top: 11px;
  left: calc(50% - 9px);
  width: 18px;
  height: 18px;
  border-radius: 50%;
  background: #08080d;
}

.landscape .camera {
  top: calc(50% - 9px);
  left: 11px;
}

.gesture-bar {
  position: absolute;
  bottom: 10px;
  left: calc(50% - 54px);
  width: 108px;
  height: 4px;
  border-radius: 2px;
  background: #85858f;
  pointer-events: none;
}

.navigation {
  display: flex;
  gap: 8px;
}

.navigation button {
  display: flex;
  align-items: center;
  gap: 6px;
  height: 36px;
  padding: 0 16px 0 12px;
  border-radius: 18px;
  background: var(--surface);
  font-weight: 500;
}

/* In a phone-sized window the controls share the gesture bar's strip. The bar itself is Home. */
.full-window .navigation {
  position: fixed;
  inset: auto 0 0;
  gap: 0;
}

.full-window .navigation button {
  flex: 1;
  justify-content: center;
  height: 24px;
  padding: 0;
  background: none;
  color: #85858f;
}

.full-window .navigation :is(.label, .home .icon) {
  display: none;
}
