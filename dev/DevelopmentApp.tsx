import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { App } from '@/bootstrap/App';

import { createDevelopmentServices } from './createDevelopmentServices';
import { loadDevelopmentSettings } from './developmentSettings';
import { ControlPanel } from './panel/ControlPanel';

const services = createDevelopmentServices();

export function DevelopmentApp(): ReactNode {
  const [areSettingsLoaded, setAreSettingsLoaded] = useState(false);
  useEffect(() => {
    void loadDevelopmentSettings().then(() => setAreSettingsLoaded(true));
  }, []);

  if (!areSettingsLoaded) return null;
  return (
    <View style={styles.backdrop}>
      <View style={styles.phone}>
        <App services={services} />
      </View>
      <ControlPanel services={services} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', backgroundColor: '#8793A3' },
  phone: { flex: 1, width: '100%', maxWidth: 480 },
});
