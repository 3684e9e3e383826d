export const RECORDING_STYLES = {
  recording: {tone: 'danger', icon: 'record'},
  call: {tone: 'warning', icon: 'phone-paused'},
  silent: {tone: 'warning', icon: 'microphone-off'},
  stopped: {tone: 'neutral', icon: 'stop'},
};
