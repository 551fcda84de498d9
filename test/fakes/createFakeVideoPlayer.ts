import {createElement, useEffect, useImperativeHandle} from 'react';

import type {VideoPlayerProps} from '../../app/services/video/VideoPlayerProps';

export interface FakeVideoState {
  /** The mounted player's props, through which a test calls `onEnd` and the rest. */
  props: VideoPlayerProps | null;
  seekPositionsSec: number[];
}

export function createFakeVideoPlayer() {
  const video: FakeVideoState = {props: null, seekPositionsSec: []};

  function trackProps(props: VideoPlayerProps): () => void {
    video.props = props;
    return () => {
      video.props = null;
    };
  }

  function VideoPlayer({ref, ...props}: VideoPlayerProps) {
    useImperativeHandle(ref, () => ({
      seekTo: positionSec => video.seekPositionsSec.push(positionSec),
    }));
    useEffect(() => trackProps(props));
    return createElement('View', {
      accessible: true,
      accessibilityLabel: props.accessibilityLabel,
    });
  }

  return {VideoPlayer, video};
}
