@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Fraunces-SemiBold;
  src: url('../../assets/fonts/Fraunces-SemiBold.ttf');
}

* {
  scrollbar-width: none;
}

body {
  height: 100dvh;
  margin: 0;
  display: grid;
  place-items: center;
  background: #dce3eb;
  font-family: Inter-Regular, sans-serif;
}

#phone {
  position: relative;
  width: 100vw;
  height: 100dvh;
  overflow: clip;
}

@media (min-width: 520px) {
  #phone {
    width: 390px;
    height: min(844px, 100dvh - 24px);
    border-radius: 44px;
    box-shadow:
      0 0 0 8px #0b1f33,
      0 24px 60px #0b1f3355;
  }
}

.layer {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  isolation: isolate;
  background: var(--background);
}
.layer[inert] {
  visibility: hidden;
}
.screen {
  flex: 1;
  min-height: 0;
  display: flex;
  overflow: clip;
}

/* Native bars and dialogs do not grow with the text size. */
.status-bar,
.top-bar,
.tab-bar {
  text-size-adjust: 100%;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  padding: 0 28px;
  display: flex;
  align-items: center;
  justify-content: space-between;
  font: 15px Inter-SemiBold;
  pointer-events: none;
}
.status-bar small {
  font: 11px Inter-Medium;
}

.top-bar button,
.tab-bar button,
.dialog button {
  min-width: 44px;
  min-height: 44px;
  padding: 0 8px;
  border: 0;
  background: none;
  color: var(--primary);
  font: 16px Inter-Regular;
  cursor: pointer;
}
.bar-icon {
  display: block;
  width: 24px;
  height: 24px;
  margin: auto;
  background: currentColor;
  mask-size: contain;
}

.top-bar {
  height: 48px;
  padding: 0 8px;
  display: grid;
  grid-template-columns: 1fr minmax(0, auto) 1fr;
  align-items: center;
}
.top-bar h1 {
  margin: 0;
  overflow: hidden;
  color: var(--text);
  font: 17px Inter-SemiBold;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.top-bar > div {
  display: flex;
}
.top-bar > div:last-child {
  justify-content: end;
}
.top-bar button.prominent {
  font-family: Inter-SemiBold;
}

.tab-bar {
  height: 52px;
  display: flex;
  border-top: 1px solid var(--border);
  background: var(--surface);
}
.tab-bar button {
  flex: 1;
  padding: 4px 0 0;
  font: 11px/18px Inter-SemiBold;
}
.tab-bar button[aria-selected='false'] {
  color: var(--textMuted);
}

.date-input {
  align-self: stretch;
  margin: 14px 14px 0;
  padding: 12px;
  border: 0;
  border-radius: 12px;
  outline: 0;
  background: var(--fill);
  color: var(--text);
  font: 16px Inter-Regular;
}

.dialog {
  width: 280px;
  padding: 0;
  border: 0;
  border-radius: 18px;
  background: var(--surface);
  color: var(--text);
  text-align: center;
}
.dialog::backdrop {
  background: #0006;
}
.dialog h2 {
  margin: 20px 18px;
  font: 17px Inter-SemiBold;
}
.dialog p {
  margin: -12px 18px 18px;
  font-size: 14px;
  line-height: 1.35;
}
.dialog button {
  width: 100%;
  min-height: 48px;
  border-top: 1px solid var(--border);
  outline: 0;
}
.dialog button.destructive {
  color: var(--danger);
}
.dialog button.cancel {
  font-family: Inter-SemiBold;
}

/* Draws react-native-web's switch (track, thumb, input) the way iOS does. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}
div:has(> input[role='switch']) > div:first-child {
  height: 100%;
  border-radius: 16px !important;
}
div:has(> input[role='switch']) > div:nth-child(2) {
  width: 27px !important;
  height: 27px !important;
  margin-left: 2px !important;
  background: #fff !important;
}
div:has(> input[role='switch']:checked) > div:nth-child(2) {
  margin-left: -29px !important;
}
