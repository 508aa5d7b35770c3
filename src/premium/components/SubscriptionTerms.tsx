import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import { getStorePhrases } from '../storePhrases';

export function SubscriptionTerms(): ReactNode {
  const { inStore, account } = getStorePhrases();
  return (
    <View>
      <Text variant="secondary" color="textSecondary" isCentered>
        {`Das Abo wird über dein ${account} abgerechnet und verlängert sich jeweils um einen Monat, wenn du nicht spätestens 24 Stunden vor Ablauf ${inStore} kündigst.`}
      </Text>
      <View style={styles.links}>
        <Button
          label="Nutzungsbedingungen"
          variant="plain"
          isCompact
          style={styles.link}
          onPress={() => router.navigate('/settings/terms?presentation=sheet')}
        />
        <Button
          label="Datenschutz"
          variant="plain"
          isCompact
          style={styles.link}
          onPress={() => router.navigate('/settings/privacy?presentation=sheet')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { maxWidth: '100%' },
});
