html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field or a sheet's backdrop. */
input,
textarea,
[data-testid='TouchableOpacity'] {
  outline: none;
}

/* Desktop browsers report 0 for env(safe-area-inset-*). These are a notched phone's insets. */
[style*='safe-area-inset-top'] {
  padding: 44px 0 24px !important;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 100000;
  display: flex;
  justify-content: space-between;
  padding: 0 26px;
  font: 14px/48px Poppins-SemiBold;
  color: #e8e8e8;
  mix-blend-mode: difference;
  pointer-events: none;
}

.system-bars::after {
  content: '';
  position: absolute;
  bottom: 8px;
  left: calc(50% - 60px);
  width: 120px;
  height: 4px;
  border-radius: 2px;
  background: currentColor;
}
