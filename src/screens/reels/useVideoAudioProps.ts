import type { ReactVideoProps } from 'react-native-video';
import { useRoomStore } from '../../store/room';

type VideoAudioProps = Pick<
  ReactVideoProps,
  'ignoreSilentSwitch' | 'disableAudioSessionManagement' | 'disableFocus'
>;

/** A video is heard despite the silent switch, but leaves the audio session to a minimised voice room. */
export function useVideoAudioProps(): VideoAudioProps {
  const isInRoom = useRoomStore((state) => state.roomId !== null);
  return { ignoreSilentSwitch: 'ignore', disableAudioSessionManagement: isInRoom, disableFocus: isInRoom };
}
