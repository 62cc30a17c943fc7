import { EventEmitter } from 'expo';
import { useMemo } from 'react';
import { View } from 'react-native';

export const VideoView = View;

/** Every player that the app has created, oldest first. */
export const videoPlayers = [];

export function useVideoPlayer(source) {
  return useMemo(() => {
    const player = Object.assign(new EventEmitter(), {
      source,
      duration: 0,
      playing: false,
      play: () => (player.playing = true),
      pause: () => (player.playing = false),
    });
    videoPlayers.push(player);
    return player;
  }, [source]);
}
