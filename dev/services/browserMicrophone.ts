import type {
  Microphone,
  MicrophoneListener,
} from '../../app/services/audio/Microphone';

const BUFFER_DURATION_SEC = 0.04;

/** Collects the audio thread's 128-sample blocks and posts them in buffers. */
const WORKLET_SOURCE = `
registerProcessor('pcm-capture', class extends AudioWorkletProcessor {
  samples = [];
  process([[channel = []]]) {
    this.samples.push(...channel);
    if (this.samples.length >= sampleRate * ${BUFFER_DURATION_SEC}) {
      this.port.postMessage(Float32Array.from(this.samples.splice(0)));
    }
    return true;
  }
});`;

async function startCapture(
  sampleRate: number,
  listener: MicrophoneListener,
  signal: AbortSignal,
): Promise<void> {
  const mediaStream = await navigator.mediaDevices.getUserMedia({
    audio: {
      autoGainControl: false,
      echoCancellation: false,
      noiseSuppression: false,
    },
  });
  const context = new AudioContext({sampleRate});
  const stopCapture = () => {
    mediaStream.getTracks().forEach(track => track.stop());
    void context.close();
  };
  if (signal.aborted) {
    stopCapture();
    return;
  }
  signal.addEventListener('abort', stopCapture);

  await context.audioWorklet.addModule(
    `data:text/javascript,${encodeURIComponent(WORKLET_SOURCE)}`,
  );
  const node = new AudioWorkletNode(context, 'pcm-capture', {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: 'explicit',
  });
  node.port.onmessage = (event: MessageEvent<Float32Array>) => {
    if (!signal.aborted) {
      listener.onBuffer({samples: event.data, sampleRate});
    }
  };
  context.createMediaStreamSource(mediaStream).connect(node);
}

export function createBrowserMicrophone(sampleRate: number): Microphone {
  return {
    startStream(listener) {
      const controller = new AbortController();
      startCapture(sampleRate, listener, controller.signal).catch(error => {
        if (!controller.signal.aborted) {
          controller.abort();
          listener.onError(error);
        }
      });
      return {stop: () => controller.abort()};
    },
  };
}
