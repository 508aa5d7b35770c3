import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/ui/Card';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Text } from '@/ui/Text';

import { formatLicence, loadLicenceNotices } from '../legal/licenceNotices';

function LicenceText({ copyright, body }: { copyright: string; body: string }): ReactNode {
  return (
    // A focusable card lets a hardware keyboard scroll the text.
    <Card tabIndex={0}>
      {copyright !== '' && (
        <Text variant="secondaryStrong" accessibilityLanguage="en" selectable>
          {copyright}
        </Text>
      )}
      {body.split('\n').map((paragraph, index) => (
        <Text key={index} variant="secondary" color="textSecondary" accessibilityLanguage="en" selectable>
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}

export function LicenceScreen({ workId }: { workId?: string }): ReactNode {
  const { works, bodies } = loadLicenceNotices();
  const work = works.find(({ id }) => id === workId);
  if (!work) return <NotFoundScreen title="Diese Lizenz gibt es nicht" />;
  return (
    <Screen header={<ScreenHeader title="Lizenz" />}>
      <View>
        <Text variant="heading" role="heading" maxFontSizeMultiplier={1.5}>
          {work.id}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {formatLicence(work.licence)}
        </Text>
      </View>
      {work.texts.map(({ copyright, bodyIndex }, index) => (
        <LicenceText key={index} copyright={copyright} body={bodies[bodyIndex]} />
      ))}
    </Screen>
  );
}
