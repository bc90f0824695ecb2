@font-face {
  font-family: 'Figtree-Medium';
  src: url('/static/fonts/Figtree-Medium.ttf');
}

@font-face {
  font-family: 'Figtree-Regular';
  src: url('/static/fonts/Figtree-Regular.ttf');
}

@font-face {
  font-family: 'Figtree-SemiBold';
  src: url('/static/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: 'Sora-Bold';
  src: url('/static/fonts/Sora-Bold.ttf');
}

@font-face {
  font-family: 'Sora-SemiBold';
  src: url('/static/fonts/Sora-SemiBold.ttf');
}

@font-face {
  font-family: 'SplineSansMono-Medium';
  src: url('/static/fonts/SplineSansMono-Medium.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

input:focus,
textarea:focus {
  outline: none;
}

* {
  scrollbar-width: none;
  -webkit-font-smoothing: antialiased;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
body > div[style*='safe-area-inset-top'] {
  padding: 47px 0 24px !important;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 100000;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 28px auto 32px;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 47px;
  color: #fff;
  font: 15px 'Figtree-SemiBold';
}

.status-bar::before {
  content: '9:41';
}

.status-bar::after {
  content: '';
  width: 20px;
  height: 9px;
  border-radius: 2px;
  background: #fff;
  outline: 1px solid #888;
  outline-offset: 1px;
}

.home-indicator {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: #fff;
}

.desktop {
  display: grid;
  place-items: center;
  background: #dedcd4;
}

.desktop iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #182320;
  border-radius: 52px;
  box-shadow: 0 24px 60px #18232040;
}

@media (prefers-color-scheme: dark) {
  .desktop {
    background: #33453f;
  }
}

/* The stand-in for system dialogs. */
dialog {
  width: 240px;
  padding: 20px;
  border: 0;
  border-radius: 20px;
  text-align: center;
  font: 16px 'Figtree-SemiBold';
}

dialog button {
  width: 100%;
  height: 44px;
  margin-top: 12px;
  border: 0;
  border-radius: 22px;
  font: inherit;
}

body[data-status]::after {
  content: attr(data-status);
  position: fixed;
  inset: 45% 32px auto;
  text-align: center;
  font: 15px/22px 'Figtree-Regular';
}

/* Unlike the phones, react-native-web ignores `thumbColor` while a Switch is on. */
div:has(+ input[role='switch']:checked) {
  background-color: #fff !important;
}

/* react-native-sortables animates its shadow's colour on iOS only; here it would stay black. */
[style*='drop-shadow'] {
  box-shadow: none !important;
}
