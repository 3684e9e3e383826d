export const CASE_STATUSES = [
  'assigned',
  'in_progress',
  'completed',
  'forwarded',
  'rework',
  'accepted',
];

const TRANSITIONS = {
  startVisit: {
    assigned: 'in_progress',
    in_progress: 'in_progress',
    rework: 'in_progress',
    // A completed case needs a new visit after its only recording is deleted.
    completed: 'completed',
  },
  complete: {in_progress: 'completed'},
  forward: {completed: 'forwarded'},
  returnForRework: {forwarded: 'rework'},
  accept: {forwarded: 'accepted'},
};

/** Returns the status after `event`, or null when `status` does not allow it. */
export const getNextStatus = (status, event) =>
  TRANSITIONS[event][status] ?? null;

/** Whether media can be added or deleted. */
export const canChangeMedia = status =>
  ['in_progress', 'completed', 'rework'].includes(status);

/** Whether the case is with its officer, who can edit its fields and start a visit. */
export const isCaseOpen = status =>
  status === 'assigned' || canChangeMedia(status);

/** Returns which of 'audio' and 'photo' a case lacks for completing or forwarding. */
export const listMissingEvidence = ({sessions, media}) => {
  const activeMedia = media.filter(item => !item.deleted);
  const hasAudio = sessions.some(
    session =>
      session.endedAt !== null &&
      activeMedia.some(
        item => item.kind === 'audio' && item.id === session.audioMediaId,
      ),
  );
  const hasPhoto = activeMedia.some(item => item.kind === 'photo');
  return [...(hasAudio ? [] : ['audio']), ...(hasPhoto ? [] : ['photo'])];
};
