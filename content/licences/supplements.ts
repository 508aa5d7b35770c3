import type { WorkNotice } from '@/settings/legal/licenceNotices';

const META_COPYRIGHT = 'Copyright (c) Meta Platforms, Inc. and affiliates.';
const EXPO_COPYRIGHT = 'Copyright (c) 2015-present 650 Industries, Inc. (aka Expo)';

/** The copyright lines of MIT-licensed packages that are published without a licence file. */
export const MIT_COPYRIGHT_BY_PACKAGE: Partial<Record<string, string>> = {
  '@expo/ui': EXPO_COPYRIGHT,
  '@react-native/assets-registry': META_COPYRIGHT,
  '@react-native/js-polyfills': META_COPYRIGHT,
  '@react-native/normalize-colors': META_COPYRIGHT,
  '@react-native/virtualized-lists': META_COPYRIGHT,
  '@react-three/fiber': 'Copyright (c) 2019-2025 Poimandres',
  'expo-router': EXPO_COPYRIGHT,
  'metro-runtime': META_COPYRIGHT,
  'standard-navigation': 'Copyright (c) 2026 React Navigation Contributors',
};

type EmbeddedWork = Omit<WorkNotice, 'texts'> & ({ licencePath: string } | { mitCopyright: string });

/** Works that a package embeds under a copyright of their own. */
export const EMBEDDED_WORKS: EmbeddedWork[] = [
  {
    id: 'Inter',
    category: 'asset',
    licence: 'OFL-1.1',
    licencePath: 'node_modules/@expo-google-fonts/inter/LICENSE_FONT',
  },
  // In @expo/vector-icons.
  {
    id: 'Ionicons',
    category: 'asset',
    licence: 'MIT',
    mitCopyright: 'Copyright (c) 2015-present Ionic (http://ionic.io/)',
  },
  {
    id: 'Material Symbols',
    category: 'asset',
    licence: 'Apache-2.0',
    licencePath: 'node_modules/@expo-google-fonts/material-symbols/LICENSE_FONT',
  },
  // hyph-de-1996.tex, in hyphen.
  {
    id: 'Deutsche Trennmuster',
    category: 'asset',
    licence: 'MIT',
    mitCopyright:
      'Copyright (c) 2013-2024 Stephan Hennig, Werner Lemberg, Günter Milde, Sander van Geloven, Georg Pfeiffer, Gisbert W. Selke, Tobias Wendorf, Keno Wehr',
  },
  // In expo-router.
  {
    id: 'react-navigation',
    category: 'software',
    licence: 'MIT',
    mitCopyright: 'Copyright (c) 2017 React Navigation Contributors',
  },
];
