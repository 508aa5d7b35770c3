import type { IconName } from '@/ui/Icon';

const TOPIC_ICONS: Record<string, IconName> = {
  fundamentals: 'compass',
  regulations: 'document-text',
  engine: 'cog',
  weather: 'partly-sunny',
  signs: 'flag',
  signals: 'megaphone',
  safety: 'help-buoy',
};

export function getTopicIcon(topicId: string): IconName {
  // A content update can add a topic that this release has no icon for.
  return TOPIC_ICONS[topicId] ?? 'boat';
}
