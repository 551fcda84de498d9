import {useRef, useState} from 'react';

import {useServices} from '../../context/ServicesContext';
import {VoiceAnalyzer} from '../../domain/speech/analyzer';
import {appendFrames, type ChartTile} from '../../domain/speech/chartTiles';
import {useMicrophoneStream} from '../useMicrophoneStream';

/** The last four seconds of the microphone's spectrogram and pitch. */
export function useChartTiles(
  isEnabled: boolean,
  onError: () => void,
): ChartTile[] {
  const {spectrogramMicrophone} = useServices();
  const [tiles, setTiles] = useState<ChartTile[]>([]);
  const analysis = useRef<{analyzer: VoiceAnalyzer; sampleRate: number} | null>(
    null,
  );

  useMicrophoneStream(spectrogramMicrophone, {
    isEnabled,
    onError,
    onBuffer: ({samples, sampleRate}) => {
      if (analysis.current?.sampleRate !== sampleRate) {
        analysis.current = {
          analyzer: new VoiceAnalyzer(sampleRate),
          sampleRate,
        };
      }
      const frames = analysis.current.analyzer.push(samples);
      if (frames.length > 0) {
        setTiles(current => appendFrames(current, frames));
      }
    },
  });

  return tiles;
}
