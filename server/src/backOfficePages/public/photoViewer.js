const STEPS_BY_KEY = {ArrowLeft: -1, ArrowRight: 1};

/** Opens the page's `[data-photo]` links at full size in `dialog`. */
export const setUpPhotoViewer = dialog => {
  const links = [...document.querySelectorAll('[data-photo]')];
  const image = dialog.querySelector('img');
  let currentIndex = 0;

  const showPhoto = index => {
    currentIndex = (index + links.length) % links.length;
    const link = links[currentIndex];
    const marks = [...link.closest('figure').querySelectorAll('.chip')];
    image.src = link.href;
    image.alt = link.querySelector('img').alt;
    dialog.querySelector('[data-download]').href = link.href;
    dialog.querySelector('[data-title]').textContent = [
      image.alt,
      ...marks.map(mark => mark.textContent),
    ].join(' · ');
  };

  links.forEach((link, index) =>
    link.addEventListener('click', event => {
      event.preventDefault();
      showPhoto(index);
      dialog.showModal();
    }),
  );
  for (const button of dialog.querySelectorAll('[data-step]')) {
    button.addEventListener('click', () =>
      showPhoto(currentIndex + Number(button.dataset.step)),
    );
  }
  dialog.addEventListener('keydown', ({key}) => {
    if (key in STEPS_BY_KEY) {
      showPhoto(currentIndex + STEPS_BY_KEY[key]);
    }
  });
};
