import type { FileHandle } from 'node:fs/promises';

import { fileTypeFromFile } from 'file-type';
import {
  EncodedAudioPacketSource,
  type EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  FilePathSource,
  Input,
  type InputTrack,
  MATROSKA,
  MP4,
  Output,
  QTFF,
  StreamTarget,
  type StreamTargetChunk,
  WEBM,
} from 'mediabunny';

import { Refusal } from '../refusal';
import { type Clip, readClip } from './clip';
import { damaged, requireType, VIDEO } from './upload';

const isSystemError = (error: unknown): boolean => error instanceof Error && 'syscall' in error;

/** Opens the video at `path` for the length of `work`. Whatever fails but the disk is its fault. */
export async function withClip<T>(path: string, work: (clip: Clip) => Promise<T>): Promise<T> {
  requireType(await fileTypeFromFile(path), VIDEO);
  const input = new Input({
    source: new FilePathSource(path),
    formats: [MP4, QTFF, WEBM, MATROSKA],
  });
  try {
    return await work(await readClip(input));
  } catch (error) {
    throw error instanceof Refusal || isSystemError(error) ? error : damaged(VIDEO);
  } finally {
    input.dispose();
  }
}

function targetFor(file: FileHandle): StreamTarget {
  const write = async ({ data, position }: StreamTargetChunk): Promise<void> => {
    // A filling disk takes part of a write, and reports its error only on the next.
    for (let done = 0; done < data.length;) {
      done += (await file.write(data, done, data.length - done, position + done)).bytesWritten;
    }
  };
  return new StreamTarget(new WritableStream({ write }), { chunked: true, chunkSize: 2 ** 20 });
}

interface TrackCopy {
  track: InputTrack;
  add: (packet: EncodedPacket) => Promise<void>;
}

/** Copies the tracks in step, so that the muxer never holds one while it waits for the other. */
async function interleave(copies: TrackCopy[]): Promise<void> {
  const cursors = await Promise.all(
    copies.map(async ({ track, add }) => {
      const sink = new EncodedPacketSink(track);
      return { sink, add, packet: await sink.getFirstPacket() };
    }),
  );
  const dueAt = ({ packet }: (typeof cursors)[number]): number => packet?.timestamp ?? Infinity;
  for (;;) {
    const next = cursors.reduce((a, b) => (dueAt(b) < dueAt(a) ? b : a));
    if (!next.packet) return;
    await next.add(next.packet);
    next.packet = await next.sink.getNextPacket(next.packet);
  }
}

/**
 * Copies the packets, unchanged, into a new container. Tags, track names and timed metadata, which
 * is where phones record the place, the device and the date, are all left behind.
 */
export async function writeClip({ video, audio, format }: Clip, file: FileHandle): Promise<void> {
  const output = new Output({ format, target: targetFor(file) });
  // Left unset, this would be stamped with the present time.
  output.setMetadataTags({ creationTime: null });

  const frames = new EncodedVideoPacketSource(video.codec);
  const videoMeta = { decoderConfig: (await video.track.getDecoderConfig()) ?? undefined };
  output.addVideoTrack(frames, {
    rotation: await video.track.getRotation(),
    flip: await video.track.getFlip(),
    maximumPacketCount: video.packetCount,
  });
  const copies: TrackCopy[] = [
    { track: video.track, add: (packet) => frames.add(packet, videoMeta) },
  ];

  if (audio) {
    const sound = new EncodedAudioPacketSource(audio.codec);
    const audioMeta = { decoderConfig: (await audio.track.getDecoderConfig()) ?? undefined };
    // The muxer fills a gap in the sound with a packet of silence.
    output.addAudioTrack(sound, { maximumPacketCount: 2 * audio.packetCount });
    copies.push({ track: audio.track, add: (packet) => sound.add(packet, audioMeta) });
  }

  await output.start();
  await interleave(copies);
  await output.finalize();
}
