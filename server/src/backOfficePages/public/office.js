import {setUpAudioPlayer} from './audioPlayer.js';
import {setUpForms} from './forms.js';
import {setUpPhotoViewer} from './photoViewer.js';
import {formatDateTime} from './timeFormat.js';

const forEachElement = (selector, callback) =>
  document.querySelectorAll(selector).forEach(element => callback(element));

const addListeners = (selector, eventName, handle) =>
  forEachElement(selector, element =>
    element.addEventListener(eventName, () => handle(element)),
  );

forEachElement('time', time => {
  time.textContent = formatDateTime(
    time.dateTime,
    document.documentElement.lang,
  );
});
forEachElement('[data-audio-player]', setUpAudioPlayer);
forEachElement('[data-photo-viewer]', setUpPhotoViewer);

addListeners('[data-open-dialog]', 'click', button =>
  document.getElementById(button.dataset.openDialog).showModal(),
);
addListeners('[data-close-dialog]', 'click', button =>
  button.closest('dialog').close(),
);
addListeners('[data-print]', 'click', () => window.print());
addListeners('input[type=file]', 'change', ({form, files}) => {
  form.querySelector('[data-file-name]').textContent =
    files[0]?.name ?? 'No file chosen';
});

setUpForms();

// The stylesheet prints this in each page's footer.
document.documentElement.style.setProperty(
  '--page-title',
  `"${CSS.escape(document.title)}"`,
);
