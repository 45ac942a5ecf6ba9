.panel {
  display: grid;
  flex: none;
  align-content: start;
  gap: 18px;
  box-sizing: border-box;
  width: 400px;
  padding: 24px;
  overflow: auto;
  background: var(--surface);
}

.full-window .panel {
  position: fixed;
  inset: auto 0 24px;
  width: auto;
  max-height: 65%;
  border-radius: 24px 24px 0 0;
  box-shadow: 0 -8px 40px #0007;
}

.panel h1 {
  font: 24px Fraunces-SemiBold;
}

.panel h2 {
  color: var(--muted);
  font-size: 12px;
  font-weight: 500;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.panel p {
  color: var(--muted);
  line-height: 1.5;
}

.panel section {
  display: grid;
  gap: 6px;
}

.panel-clock {
  font-size: 18px;
  font-variant-numeric: tabular-nums;
  font-weight: 500;
}

.panel-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.panel-row > :not(span) {
  flex: auto;
  height: 34px;
  padding: 0 10px;
  border-radius: 10px;
  background: var(--control);
  font-weight: 500;
  white-space: nowrap;
}

.panel-row > span {
  margin-right: 8px;
}

.panel-row > :is(.primary, [aria-pressed='true']) {
  background: var(--accent);
  color: var(--on-accent);
}

.panel-columns {
  display: grid;
  grid-template-columns: 1fr 1fr;
  column-gap: 20px;
}
