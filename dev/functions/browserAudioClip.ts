import { readM4aClip } from '../../functions/src/transcription/audioClip';

const WEBM_SIGNATURE = Buffer.from([0x1a, 0x45, 0xdf, 0xa3]);

/** Also accepts Chromium's WebM recordings. Their header may hold no duration, so only their size is limited. */
export async function readM4aOrWebmClip(bytes: Buffer<ArrayBuffer>): Promise<File> {
  const isWebm = bytes.subarray(0, WEBM_SIGNATURE.length).equals(WEBM_SIGNATURE);
  return isWebm ? new File([bytes], 'recording.webm', { type: 'audio/webm' }) : readM4aClip(bytes);
}
