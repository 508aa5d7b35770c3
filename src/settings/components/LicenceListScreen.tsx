import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GroupedList } from '@/ui/GroupedList';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';

import { formatLicence, loadLicenceNotices } from '../legal/licenceNotices';

const SECTIONS = [
  { key: 'asset', title: 'Schrift und Symbole', icon: 'text' },
  { key: 'software', title: 'Software', icon: 'code-slash' },
] as const;

export function LicenceListScreen(): ReactNode {
  const { works } = loadLicenceNotices();
  const insets = useSafeAreaInsets();
  return (
    <Screen header={<ScreenHeader title="Lizenzen" />} isScrollable={false}>
      <GroupedList
        sections={SECTIONS.map((section) => ({
          ...section,
          data: works.filter((work) => work.category === section.key),
        }))}
        bottomInset={insets.bottom}
        renderRow={({ id, licence }) => (
          <ListRow
            // The zero-width space allows a line break after the scope of a package name.
            title={id.replace('/', '/\u200B')}
            label={`${id}, ${formatLicence(licence)}`}
            subtitle={formatLicence(licence)}
            onPress={() => router.navigate({ pathname: '/settings/licence', params: { id } })}
          />
        )}
      />
    </Screen>
  );
}
