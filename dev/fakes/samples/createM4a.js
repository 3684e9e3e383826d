import {toByteArray} from 'base64-js';
import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import {SILENT_FRAME, TONE_FRAMES} from './aacFrames.js';

const SAMPLE_RATE = 16_000;
export const FRAME_DURATION_MS = (1024 / SAMPLE_RATE) * 1000;

const DECODER_CONFIG = {
  codec: 'mp4a.40.2',
  sampleRate: SAMPLE_RATE,
  numberOfChannels: 1,
  // The AudioSpecificConfig of AAC-LC, 16 kHz, mono.
  description: Uint8Array.of(0x14, 0x08),
};

const toneFrames = TONE_FRAMES.map(toByteArray);
const silentFrame = toByteArray(SILENT_FRAME);

export const getAacFrame = (frameIndex, isSilent) =>
  isSilent ? silentFrame : toneFrames[frameIndex % toneFrames.length];

/** Returns a playable M4A file. A random tag gives each file its own hash. */
export const muxM4a = async frames => {
  const output = new Output({
    format: new Mp4OutputFormat(),
    target: new BufferTarget(),
  });
  const source = new EncodedAudioPacketSource('aac');
  output.addAudioTrack(source);
  output.setMetadataTags({comment: crypto.randomUUID()});
  await output.start();

  const durationS = FRAME_DURATION_MS / 1000;
  for (const [index, frame] of frames.entries()) {
    const packet = new EncodedPacket(
      frame,
      'key',
      index * durationS,
      durationS,
    );
    await source.add(packet, {decoderConfig: DECODER_CONFIG});
  }
  await output.finalize();
  return new Uint8Array(output.target.buffer);
};

export const createM4a = durationMs =>
  muxM4a(
    Array.from(
      {length: Math.round(durationMs / FRAME_DURATION_MS)},
      (_, index) => getAacFrame(index, false),
    ),
  );

/** Returns the duration of an M4A file, or null when it is unplayable. */
export const readM4aDurationMs = async bytes => {
  const input = new Input({formats: [MP4], source: new BufferSource(bytes)});
  if (!(await input.canRead()) || !(await input.getPrimaryAudioTrack())) {
    return null;
  }
  return Math.round((await input.computeDuration()) * 1000);
};
