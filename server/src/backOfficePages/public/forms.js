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

/**
 * Stores a field's text in this tab when its form is sent, and restores it if the form appears
 * again empty, as after an expired sign-in. The key names the user and the case's review round.
 */
const preserveDraft = field => {
  const {draftKey} = field.dataset;
  const draft = sessionStorage.getItem(draftKey);
  sessionStorage.removeItem(draftKey);
  if (draft && !field.value) {
    field.value = draft;
    field.dispatchEvent(new Event('input', {bubbles: true}));
    field.closest('dialog').showModal();
  }
  field.form.addEventListener('submit', () =>
    sessionStorage.setItem(draftKey, field.value),
  );
};

const clearDraftsAtSignOut = () =>
  document
    .querySelector('[data-sign-out]')
    ?.addEventListener('submit', () => sessionStorage.clear());

export const setUpForms = () => {
  preventRepeatedSubmit();
  confirmLeavingTypedText();
  focusFirstInvalidField();
  document.querySelectorAll('[data-draft-key]').forEach(preserveDraft);
  clearDraftsAtSignOut();
};
