/** A double click must not send a second request, whose refusal would replace the confirmation. */
const preventRepeatedSubmit = () => {
  document.addEventListener('submit', event => {
    if (event.target.ariaBusy) {
      event.preventDefault();
    }
    event.target.ariaBusy = 'true';
  });
  // The back-forward cache restores a page with its form still busy.
  window.addEventListener('pageshow', () =>
    document.querySelector('[aria-busy]')?.removeAttribute('aria-busy'),
  );
};

const confirmLeavingTypedText = () => {
  let hasUnsentText = false;
  document.addEventListener('input', ({target}) => {
    hasUnsentText ||= target.matches('.form-card input, textarea');
  });
  document.addEventListener('submit', () => {
    hasUnsentText = false;
  });
  window.addEventListener('beforeunload', event => {
    if (hasUnsentText) {
      event.preventDefault();
    }
  });
};

const focusFirstInvalidField = () => {
  const field = document.querySelector('[aria-invalid=true]');
  field?.closest('dialog')?.showModal();
  field?.focus();
};

export const setUpForms = () => {
  preventRepeatedSubmit();
  confirmLeavingTypedText();
  focusFirstInvalidField();
};
