/** Resolves when the video's duration and first frame are available. */
export function loadVideoElement(uri: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    video.preload = 'auto';
    video.onseeked = () => resolve(video);
    // A seek makes Chromium present the frame, so that a canvas can draw it.
    video.onloadeddata = () => (video.currentTime = 0);
    video.onerror = () =>
      reject(new Error(`Cannot decode the video at ${uri}`));
    video.src = uri;
  });
}
