@font-face {
  font-family: Inter-Regular;
  font-weight: 400;
  src: url('../android/app/src/main/res/font/inter_regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  font-weight: 500;
  src: url('../android/app/src/main/res/font/inter_medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  font-weight: 600;
  src: url('../android/app/src/main/res/font/inter_semibold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  font-weight: 700;
  src: url('../android/app/src/main/res/font/inter_bold.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#app,
#system {
  position: fixed;
  inset: 0;
  display: flex;
  overflow: clip;
}

/* Above the app's sheets, as on Android. */
#system {
  z-index: 10000;
  pointer-events: none;
}

/* Android draws no focus ring on a text field or a backdrop, and reserves no space for scroll bars. */
input,
textarea,
[role='dialog'],
[role='dialog'] [aria-label='Close'] {
  outline: none;
  caret-color: #ff5a4e;
}

/* A browser reports no content height below the field's own, so the editor would never shrink. */
@supports (field-sizing: content) {
  textarea {
    height: auto !important;
    field-sizing: content;
  }
}

/* On Android a covered screen keeps its layout, and so its list keeps the scroll position. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

::selection {
  background: #ff5a4e66;
}

body > div * {
  scrollbar-width: none;
}

#panel {
  display: none;
}

/* On a desktop the body is the phone; its transform contains the fixed-position sheets. */
@media (min-width: 1000px) and (min-height: 560px) {
  html {
    display: flex;
    background: #d9d9d9;
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 40px);
    margin: auto;
    overflow: visible;
    border-radius: 28px;
    box-shadow: 0 0 0 10px #111;
    transform: translateX(-170px);
  }

  #app,
  #system,
  body > div:not([id]) > div {
    clip-path: inset(0 round 28px);
  }

  #panel {
    position: absolute;
    inset: 0 auto 0 calc(100% + 48px);
    display: block;
    width: 300px;
    overflow-y: auto;
    font: 13px/18px Inter-Regular;
    color: #444;
  }
}

#panel h2,
#panel strong {
  display: block;
  font: 600 15px/22px Inter-SemiBold;
  color: #000;
}

#panel a {
  display: block;
  margin-top: 6px;
  padding: 8px 12px;
  border-radius: 12px;
  background: #f6f6f6;
  color: inherit;
  text-decoration: none;
}

#panel a[aria-current='true'] {
  background: #ffebea;
  box-shadow: inset 0 0 0 2px #ff5a4e;
}
