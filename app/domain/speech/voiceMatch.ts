import type {PcmAudio} from '../audio/wav';
import {computeSpeechEnvelope, stretchEnvelope} from './envelope';
import {trackPitch} from './pitch';
import {getQuantile} from './statistics';

export const MAX_VOICE_CLIP_MS = 10_000;
const DIFFERENCE_THRESHOLD = 0.25;

/** Kept around the speech, so that soft consonants stay audible. */
const TRIM_PADDING_MS = 300;

/** A span of the trimmed clips, as shares of their length. */
export interface DifferenceSegment {
  startRatio: number;
  endRatio: number;
}

export interface ContourPoint {
  /** The position in the speech, from 0 to 1. */
  ratio: number;
  /** Relative to the speaker's median, so that an adult and a child compare. Null when unvoiced. */
  semitones: number | null;
}

/** What Voice match draws of one clip. */
export interface VoiceFeatures {
  envelope: number[];
  contour: ContourPoint[];
  /** The start and the length of the speech within the clip. */
  startMs: number;
  durationMs: number;
}

/** Returns where the two clips' envelopes differ. A silent clip differs nowhere. */
export function findDifferenceSegments(
  teacherSamples: Float32Array,
  studentSamples: Float32Array,
  sampleRate: number,
): DifferenceSegment[] {
  const teacher = computeSpeechEnvelope(teacherSamples, sampleRate);
  const student = computeSpeechEnvelope(studentSamples, sampleRate);
  return teacher && student
    ? compareEnvelopes(teacher.values, student.values)
    : [];
}

/** Stretches both envelopes to the longer one and returns where they differ by more than 0.25. */
export function compareEnvelopes(
  teacherEnvelope: number[],
  studentEnvelope: number[],
): DifferenceSegment[] {
  const length = Math.max(teacherEnvelope.length, studentEnvelope.length);
  const teacher = stretchEnvelope(teacherEnvelope, length);
  const student = stretchEnvelope(studentEnvelope, length);

  const segments: DifferenceSegment[] = [];
  let startIndex: number | null = null;
  for (let index = 0; index <= length; index++) {
    const isDifferent =
      index < length &&
      Math.abs(teacher[index] - student[index]) > DIFFERENCE_THRESHOLD;
    if (isDifferent) {
      startIndex ??= index;
    } else if (startIndex !== null) {
      segments.push({
        startRatio: startIndex / length,
        endRatio: index / length,
      });
      startIndex = null;
    }
  }
  return segments;
}

/** Cuts the silence around the speech, or returns null for a silent clip. */
export function trimSilence({samples, sampleRate}: PcmAudio): PcmAudio | null {
  const envelope = computeSpeechEnvelope(samples, sampleRate);
  if (!envelope) {
    return null;
  }
  const paddingCount = Math.round((sampleRate * TRIM_PADDING_MS) / 1000);
  return {
    samples: samples.subarray(
      Math.max(0, envelope.startIndex - paddingCount),
      envelope.endIndex + paddingCount,
    ),
    sampleRate,
  };
}

/** Returns null for a silent clip. */
export function computeVoiceFeatures({
  samples,
  sampleRate,
}: PcmAudio): VoiceFeatures | null {
  const envelope = computeSpeechEnvelope(samples, sampleRate);
  if (!envelope) {
    return null;
  }
  const speech = samples.subarray(envelope.startIndex, envelope.endIndex);
  return {
    envelope: envelope.values,
    contour: computeContour(speech, sampleRate),
    startMs: (1000 * envelope.startIndex) / sampleRate,
    durationMs: (1000 * speech.length) / sampleRate,
  };
}

function computeContour(
  samples: Float32Array,
  sampleRate: number,
): ContourPoint[] {
  const points = trackPitch(samples, sampleRate);
  const voicedHz = points.map(point => point.f0Hz).filter(f0Hz => f0Hz > 0);
  if (voicedHz.length === 0) {
    return [];
  }
  const medianHz = getQuantile(voicedHz, 0.5);
  return points.map(({timeS, f0Hz}) => ({
    ratio: (timeS * sampleRate) / samples.length,
    semitones: f0Hz > 0 ? 12 * Math.log2(f0Hz / medianHz) : null,
  }));
}
