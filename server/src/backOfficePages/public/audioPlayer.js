import {formatPosition} from './timeFormat.js';

/** Returns each chunk's URL and its start within the whole recording. */
const readChunks = root => {
  let startSeconds = 0;
  return [...root.querySelectorAll('[data-duration-ms]')].map(link => {
    const chunk = {url: link.href, startSeconds};
    startSeconds += link.dataset.durationMs / 1000;
    return chunk;
  });
};

/** Plays the chunks that `root` links to as one recording, with one position slider. */
export const setUpAudioPlayer = root => {
  const audio = root.querySelector('audio');
  const toggle = root.querySelector('[data-toggle]');
  const slider = root.querySelector('input');
  const speed = root.querySelector('select');
  const errorMessage = root.querySelector('[data-error]');
  const chunks = readChunks(root);
  let chunkIndex = -1;

  const showPosition = seconds => {
    const text = formatPosition(seconds * 1000);
    root.querySelector('[data-position]').textContent = text;
    slider.value = seconds;
    slider.ariaValueText = text;
    slider.style.setProperty('--progress', `${(seconds / slider.max) * 100}%`);
  };

  const showPlaybackState = () => {
    root.classList.toggle('playing', !audio.paused);
    toggle.ariaLabel = audio.paused ? 'Play' : 'Pause';
  };

  const playAudio = () => {
    errorMessage.hidden = true;
    // A failure also fires `error`, and a seek rejects the pending play on purpose.
    audio.play().catch(() => {});
  };

  const seekAudio = (seconds, shouldPlay) => {
    const index = chunks.findLastIndex(chunk => chunk.startSeconds <= seconds);
    if (index !== chunkIndex || audio.error) {
      chunkIndex = index;
      audio.src = chunks[index].url;
    }
    audio.currentTime = seconds - chunks[index].startSeconds;
    showPosition(seconds);
    if (shouldPlay) {
      playAudio();
    }
  };

  toggle.addEventListener('click', () => {
    if (!audio.paused) {
      audio.pause();
    } else if (chunkIndex === -1 || audio.error) {
      seekAudio(slider.valueAsNumber, true);
    } else {
      playAudio();
    }
  });
  slider.addEventListener('input', () =>
    seekAudio(slider.valueAsNumber, !audio.paused),
  );
  speed.addEventListener('change', () => {
    // Loading the next chunk resets `playbackRate` to the default.
    audio.defaultPlaybackRate = Number(speed.value);
    audio.playbackRate = Number(speed.value);
  });

  audio.addEventListener('timeupdate', () =>
    showPosition(chunks[chunkIndex].startSeconds + audio.currentTime),
  );
  audio.addEventListener('ended', () => {
    const nextChunk = chunks[chunkIndex + 1];
    seekAudio(nextChunk?.startSeconds ?? 0, Boolean(nextChunk));
  });
  audio.addEventListener('error', () => {
    audio.pause();
    errorMessage.hidden = false;
  });
  audio.addEventListener('play', showPlaybackState);
  audio.addEventListener('pause', showPlaybackState);
  audio.addEventListener('emptied', showPlaybackState);
};
