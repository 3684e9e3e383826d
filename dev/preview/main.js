const MIN_PANEL_WIDTH_PX = 800;

const container = document.getElementById('root');

// The panel loads this same page in a phone-sized frame, which gives the app a phone-sized window.
if (window.innerWidth >= MIN_PANEL_WIDTH_PX) {
  const {renderPreviewPage} = await import('./panel/renderPreviewPage.js');
  renderPreviewPage(container);
} else {
  const {renderPhone} = await import('./renderPhone.js');
  await renderPhone(container);
}
