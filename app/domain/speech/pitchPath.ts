import type {PitchCandidate} from './pitchCandidates';

/** 60 ms. With half a frame, a pitch is known 92 ms after its sound. */
export const LOOK_AHEAD_FRAME_COUNT = 3;

const COST_PER_OCTAVE = 0.63;
const VOICING_CHANGE_COST = 0.31;

interface PathNode {
  /** 0 for the unvoiced hypothesis. */
  f0Hz: number;
  octave: number;
  /** The score of the best path that ends at this node. */
  totalScore: number;
  previous: PathNode | null;
}

/** Chooses one pitch per frame with a fixed-lag Viterbi search. */
export class PitchPath {
  private nodes: PathNode[] = [
    {f0Hz: 0, octave: 0, totalScore: 0, previous: null},
  ];

  /**
   * Adds a frame and returns the pitch of the frame `LOOK_AHEAD_FRAME_COUNT`
   * before it: 0 if that frame is unvoiced or precedes the stream.
   */
  addFrame(candidates: PitchCandidate[], unvoicedScore: number): number {
    let best = this.extendPath(0, 0, unvoicedScore);
    const nodes = [best];
    for (let index = 0; index < candidates.length; index++) {
      const {f0Hz, octave, score} = candidates[index];
      const node = this.extendPath(f0Hz, octave, score);
      nodes.push(node);
      if (node.totalScore > best.totalScore) {
        best = node;
      }
    }
    this.nodes = nodes;

    let decided = best;
    for (let step = 0; step < LOOK_AHEAD_FRAME_COUNT; step++) {
      decided = decided.previous ?? decided;
    }
    // Older nodes are never read again. Unlinking them bounds the memory.
    decided.previous = null;
    return decided.f0Hz;
  }

  private extendPath(f0Hz: number, octave: number, score: number): PathNode {
    const {nodes} = this;
    const isVoiced = f0Hz > 0;
    let previous = nodes[0];
    let bestScore = -Infinity;
    for (let index = 0; index < nodes.length; index++) {
      const node = nodes[index];
      const cost =
        node.f0Hz > 0 === isVoiced
          ? COST_PER_OCTAVE * Math.abs(octave - node.octave)
          : VOICING_CHANGE_COST;
      if (node.totalScore - cost > bestScore) {
        bestScore = node.totalScore - cost;
        previous = node;
      }
    }
    return {f0Hz, octave, totalScore: bestScore + score, previous};
  }
}
