import type licenseTexts from '../../../shared/assets/licenseTexts.json';

export interface LicenseNotice {
  name: string;
  /** An SPDX identifier. */
  license: keyof typeof licenseTexts;
  copyright: string;
}

/** Roboto is Android's own font, so the app does not ship it. */
export const FONT_NOTICES: readonly LicenseNotice[] = [
  {
    name: 'Fraunces',
    license: 'OFL-1.1',
    copyright: 'Copyright 2018 The Fraunces Project Authors',
  },
  {
    name: 'Material Design Icons',
    license: 'Apache-2.0',
    copyright: 'Pictogrammers',
  },
];

/** One for each of `dependencies` in package.json, with the copyright line of its licence file. */
export const LIBRARY_NOTICES: readonly LicenseNotice[] = [
  {
    name: '@gorhom/bottom-sheet',
    license: 'MIT',
    copyright: 'Copyright (c) 2020 Mo Gorhom',
  },
  {
    name: '@notifee/react-native',
    license: 'Apache-2.0',
    copyright:
      'Copyright (c) 2016-present Invertase Limited <oss@invertase.io>',
  },
  {
    name: '@react-native-async-storage/async-storage',
    license: 'MIT',
    copyright: 'Copyright (c) 2015-present, Facebook, Inc.',
  },
  {
    name: '@react-native-community/datetimepicker',
    license: 'MIT',
    copyright: 'Copyright (c) 2019 React Native Community',
  },
  {
    name: '@react-native-vector-icons/material-design-icons',
    license: 'MIT',
    copyright: 'Copyright (c) 2015 Joel Arvidsson',
  },
  {
    name: '@react-navigation/bottom-tabs',
    license: 'MIT',
    copyright: 'Copyright (c) 2017 React Navigation Contributors',
  },
  {
    name: '@react-navigation/native',
    license: 'MIT',
    copyright: 'Copyright (c) 2017 React Navigation Contributors',
  },
  {
    name: '@reduxjs/toolkit',
    license: 'MIT',
    copyright: 'Copyright (c) 2018 Mark Erikson',
  },
  {
    name: 'async-mutex',
    license: 'MIT',
    copyright:
      'Copyright (c) 2016 Christian Speckner <cnspeckn@googlemail.com>',
  },
  {
    name: 'i18next',
    license: 'MIT',
    copyright: 'Copyright (c) 2011-present i18next',
  },
  {name: 'mitt', license: 'MIT', copyright: 'Copyright (c) 2021 Jason Miller'},
  {
    name: 'moment',
    license: 'MIT',
    copyright: 'Copyright (c) OpenJS Foundation and other contributors',
  },
  {
    name: 'react',
    license: 'MIT',
    copyright: 'Copyright (c) Meta Platforms, Inc. and affiliates.',
  },
  {
    name: 'react-i18next',
    license: 'MIT',
    copyright: 'Copyright (c) 2015-present i18next',
  },
  {
    name: 'react-native',
    license: 'MIT',
    copyright: 'Copyright (c) Meta Platforms, Inc. and affiliates.',
  },
  {
    name: 'react-native-gesture-handler',
    license: 'MIT',
    copyright: 'Copyright (c) 2016 Software Mansion <swmansion.com>',
  },
  {
    name: 'react-native-haptic-feedback',
    license: 'MIT',
    copyright: 'Copyright (c) 2018 Michael Kuczera',
  },
  {
    name: 'react-native-paper',
    license: 'MIT',
    copyright: 'Copyright (c) 2017 Callstack',
  },
  {
    name: 'react-native-reanimated',
    license: 'MIT',
    copyright: 'Copyright (c) 2016 Software Mansion <swmansion.com>',
  },
  {
    name: 'react-native-safe-area-context',
    license: 'MIT',
    copyright: 'Copyright (c) 2019 Th3rd Wave',
  },
  {
    name: 'react-native-screens',
    license: 'MIT',
    copyright: 'Copyright (c) 2018 Software Mansion <swmansion.com>',
  },
  {
    name: 'react-native-svg',
    license: 'MIT',
    copyright: 'Copyright (c) [2015-2016] [Horcrux]',
  },
  {
    name: 'react-native-worklets',
    license: 'MIT',
    copyright: 'Copyright (c) 2024 nobody',
  },
  {
    name: 'react-redux',
    license: 'MIT',
    copyright: 'Copyright (c) 2015-present Dan Abramov',
  },
  {
    name: 'zod',
    license: 'MIT',
    copyright: 'Copyright (c) 2025 Colin McDonnell',
  },
];
