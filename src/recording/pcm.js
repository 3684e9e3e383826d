const SAMPLE_RATE = 8000;
const BYTES_PER_SAMPLE = 2;
const QUIETEST_LEVEL_DB = -60;

export const WAV_HEADER_BYTES = 44;

export const calculatePcmDurationMs = byteCount =>
  Math.round((byteCount / BYTES_PER_SAMPLE / SAMPLE_RATE) * 1000);

/** Encodes recorder buffers as 8 kHz, 16-bit, little-endian mono PCM. */
export const encodePcm = buffers => {
  const values = [];
  for (const {samples, sampleRate} of buffers) {
    const step = sampleRate / SAMPLE_RATE;
    for (let position = 0; position < samples.length; position += step) {
      const sample = Math.max(-1, Math.min(1, samples[Math.floor(position)]));
      values.push(sample * 0x7fff);
    }
  }
  // Every supported phone is little-endian, as WAV is.
  return new Uint8Array(Int16Array.from(values).buffer);
};

/** Returns the RIFF header for `dataBytes` of `encodePcm` output. */
export const createWavHeader = dataBytes => {
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  const setText = (offset, text) =>
    header.set(
      [...text].map(character => character.charCodeAt(0)),
      offset,
    );
  setText(0, 'RIFF');
  view.setUint32(4, WAV_HEADER_BYTES - 8 + dataBytes, true);
  setText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Size of the format block
  view.setUint16(20, 1, true); // Uncompressed PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  setText(36, 'data');
  view.setUint32(40, dataBytes, true);
  return header;
};

/** Returns the root mean square, which is 0 only when the system mutes the microphone. */
export const calculateRms = samples => {
  let squareSum = 0;
  for (let index = 0; index < samples.length; index += 1) {
    squareSum += samples[index] * samples[index];
  }
  return squareSum === 0 ? 0 : Math.sqrt(squareSum / samples.length);
};

/** Maps an RMS value to the level meter's scale: 0 at -60 dB and 1 at full scale. */
export const toMeterLevel = rms =>
  Math.max(0, Math.min(1, 1 - (20 * Math.log10(rms)) / QUIETEST_LEVEL_DB));
