import type { ReactNode } from 'react';

import { Icon } from '@/ui/Icon';

export function PlayIcon({ isPlaying }: { isPlaying: boolean }): ReactNode {
  return <Icon name={isPlaying ? 'stop-circle' : 'play-circle'} size={36} color="primary" />;
}
