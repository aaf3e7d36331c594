import { isClipTooLong, LIMITS } from '@nightlife/core';
import {
  type AudioCodec,
  EncodedPacketSink,
  type Input,
  type InputAudioTrack,
  type InputTrack,
  type InputVideoTrack,
  Mp4OutputFormat,
  type OutputFormat,
  type VideoCodec,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';

import { Refusal } from '../refusal';
import { damaged, unsupported, VIDEO } from './upload';

const PLAYABLE: readonly VideoCodec[] = ['avc', 'hevc', 'vp8', 'vp9', 'av1'];
/** Far above the 3,720 frames of the longest slow-motion clip. */
const MAX_PACKETS = 20_000;
/** How far a whole file's packets may fall short of the length that its header states. */
const SHORTFALL_S = 0.25;
const UNPLAYABLE_SOUND = "That video's sound is in a format that won't play.";

interface Stream<Track, Codec> {
  track: Track;
  codec: Codec;
  packetCount: number;
}

/** What is kept of a video file: one picture track, one sound track, and no others. */
export interface Clip {
  video: Stream<InputVideoTrack, VideoCodec>;
  audio: Stream<InputAudioTrack, AudioCodec> | null;
  format: OutputFormat;
  width: number;
  height: number;
  durationS: number;
}

function refuseIfTooLong(seconds: number): void {
  if (!isClipTooLong(seconds)) return;
  const message = `A video can be at most ${LIMITS.videoSeconds} seconds. Trim it and try again.`;
  throw new Refusal(422, 'video_too_long', message);
}

/** Walks the packets themselves, since a browser's recording states no length. */
async function measure(track: InputTrack): Promise<{ packetCount: number; endS: number }> {
  const packets = new EncodedPacketSink(track).packets(undefined, undefined, {
    metadataOnly: true,
  });
  let [packetCount, endS] = [0, 0];
  for await (const { timestamp, duration } of packets) {
    endS = Math.max(endS, timestamp + duration);
    refuseIfTooLong(endS);
    if (++packetCount > MAX_PACKETS) throw unsupported('That video has too many frames.');
  }
  return { packetCount, endS };
}

/** An iPhone stores spatial sound, which nothing else plays, beside an ordinary track. */
async function soundOf(
  input: Input,
): Promise<{ track: InputAudioTrack; codec: AudioCodec } | null> {
  const tracks = await input.getAudioTracks();
  for (const track of tracks) {
    const codec = await track.getCodec();
    if (codec) return { track, codec };
  }
  if (tracks.length > 0) throw unsupported(UNPLAYABLE_SOUND);
  return null;
}

/** A MOV becomes an MP4, which browsers play, with its index first so that it streams. */
async function formatFor(input: Input, codecs: (VideoCodec | AudioCodec)[]): Promise<OutputFormat> {
  const mp4 = new Mp4OutputFormat({ fastStart: 'reserve' });
  const choices = (await input.getFormat()) === WEBM ? [new WebMOutputFormat(), mp4] : [mp4];
  const format = choices.find((choice) =>
    codecs.every((codec) => choice.getSupportedCodecs().includes(codec)),
  );
  if (!format) throw unsupported(UNPLAYABLE_SOUND);
  return format;
}

export async function readClip(input: Input): Promise<Clip> {
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw damaged(VIDEO);
  const codec = await track.getCodec();
  if (!codec || !PLAYABLE.includes(codec)) {
    throw unsupported("That video is in a format that won't play. Export it as H.264.");
  }
  const sound = await soundOf(input);

  const video = { track, codec, ...(await measure(track)) };
  const audio = sound && { ...sound, ...(await measure(sound.track)) };
  const durationS = Math.max(video.endS, audio?.endS ?? 0);
  const statedS = await input.getDurationFromMetadata(audio ? [track, audio.track] : [track]);
  if (video.packetCount === 0 || durationS < (statedS ?? 0) - SHORTFALL_S) throw damaged(VIDEO);

  return {
    video,
    audio: audio?.packetCount ? audio : null,
    format: await formatFor(input, audio ? [codec, audio.codec] : [codec]),
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    durationS: Math.round(durationS * 1000) / 1000,
  };
}
